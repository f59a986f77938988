import type { Instant } from '../calendar/shopDay.ts';
import { DomainError } from '../errors.ts';
import type { MutationContext } from '../mutations/mutationContext.ts';
import { canVoidEntry, getExpenseLimit } from './permissions.ts';

export function assertCanVoidEntry(
  { actor, occurredAt }: MutationContext,
  entry: { id: string; memberId: string; at: Instant },
): void {
  if (!canVoidEntry(actor, entry, occurredAt)) {
    throw new DomainError('void_not_allowed', `member ${actor.id} may not void entry ${entry.id}`);
  }
}

export function assertWithinExpenseLimit(context: MutationContext, amount: number): void {
  const limit = getExpenseLimit(context.actor, context.business);
  if (limit !== null && amount > limit) {
    throw new DomainError('expense_limit_exceeded', `amount ${amount} exceeds the limit ${limit}`);
  }
}
