import type { MutationContext } from '../mutations/mutationContext.ts';
import type { FlagKind } from './flag.records.ts';

async function resolveFlag(
  { store, occurredAt }: MutationContext,
  input: { refId: string; kind: FlagKind },
): Promise<void> {
  const flags = await store.list('flags', 'refId', input.refId);
  const flag = flags.find(({ kind, resolvedAt }) => kind === input.kind && resolvedAt === null);
  if (flag) store.put('flags', { ...flag, resolvedAt: occurredAt });
}

export const flagMutations = {
  resolveFlag: { permission: 'resolveFlags', handle: resolveFlag },
} as const;
