import { and, asc, eq } from 'drizzle-orm';
import { users } from '../auth/auth.tables.js';
import type { Executor } from '../database/database.js';
import { members } from '../records/tables/business.tables.js';
import { memberSyncs } from '../sync/sync.tables.js';
import type { StaffDto } from './staff.dto.js';

/** Lists the members that still have an account, in the order in which they joined. */
export function listStaffMembers(
  executor: Executor,
  businessId: string,
): Promise<StaffDto['members']> {
  const { id, name, role, active } = members;
  return executor
    .select({ id, name, role, active, email: users.email, lastSyncedAt: memberSyncs.syncedAt })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .leftJoin(
      memberSyncs,
      and(eq(memberSyncs.businessId, businessId), eq(memberSyncs.memberId, id)),
    )
    .where(eq(members.businessId, businessId))
    .orderBy(asc(id));
}
