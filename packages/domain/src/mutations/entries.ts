import type { Instant } from '../calendar/shopDay.ts';
import type { MutationContext } from './mutationContext.ts';

/** The fields that all append-only entries share. */
export interface Entry {
  id: string;
  at: Instant;
  memberId: string;
  note: string | null;
  /** The entry that this one voids. */
  reversalOfId: string | null;
}

/** An entry to post. `id` is given only for an entry that a later mutation can name. */
export type EntryDraft<Posted extends Entry> = Omit<Posted, keyof Entry> &
  Partial<Pick<Entry, 'id' | 'note' | 'reversalOfId'>>;

export function createEntryFields(context: MutationContext, draft: EntryDraft<Entry>): Entry {
  return {
    id: draft.id ?? context.createId(),
    at: context.occurredAt,
    memberId: context.actor.id,
    note: draft.note ?? null,
    reversalOfId: draft.reversalOfId ?? null,
  };
}

export async function isEntryVoided(
  { store }: MutationContext,
  table: 'stockMoves' | 'ledgerEntries' | 'cashMoves',
  id: string,
): Promise<boolean> {
  const reversals = await store.list(table, 'reversalOfId', id);
  return reversals.length > 0;
}
