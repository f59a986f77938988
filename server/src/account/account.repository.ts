import type { Role } from '@tezgah/domain';
import { eq, sql } from 'drizzle-orm';
import { users } from '../auth/auth.tables.js';
import type { Executor } from '../database/database.js';
import { members } from '../records/tables/business.tables.js';
import { businessCounters } from '../records/tables/counter.tables.js';

/** Lists the user's memberships, deactivated ones too. */
export function listMemberships(
  executor: Executor,
  userId: string,
): Promise<{ id: string; businessId: string; role: Role }[]> {
  const { id, businessId, role } = members;
  return executor.select({ id, businessId, role }).from(members).where(eq(members.userId, userId));
}

/** Every row of the business goes with its counter row, by cascade, except those of pg-boss. */
export async function deleteBusiness(executor: Executor, businessId: string): Promise<void> {
  await executor.delete(businessCounters).where(eq(businessCounters.businessId, businessId));
  await executor.execute(sql`delete from pgboss.job where data ->> 'businessId' = ${businessId}`);
  await executor.execute(
    sql`delete from pgboss.archive where data ->> 'businessId' = ${businessId}`,
  );
}

export async function deleteUser(executor: Executor, userId: string): Promise<void> {
  await executor.delete(users).where(eq(users.id, userId));
}
