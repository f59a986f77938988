import { DomainError } from '@tezgah/domain';
import { and, eq } from 'drizzle-orm';
import { users } from '../auth/auth.tables.js';
import type { Executor } from '../database/database.js';
import { members } from '../records/tables/business.tables.js';

/** Locks the user until `transaction` ends, so that two requests cannot both add a membership. */
export async function assertNoActiveMembership(
  transaction: Executor,
  userId: string,
): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  const activeCount = await transaction.$count(
    members,
    and(eq(members.userId, userId), eq(members.active, true)),
  );
  if (activeCount > 0) {
    throw new DomainError('already_member', `user ${userId} already belongs to a business`);
  }
}
