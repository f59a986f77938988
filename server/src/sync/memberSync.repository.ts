import { sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { memberSyncs } from './sync.tables.js';

/** Notes that a member is up to date. It writes at most once a minute, however often they pull. */
export async function recordMemberSync(
  executor: Executor,
  businessId: string,
  memberId: string,
): Promise<void> {
  await executor.execute(sql`
    insert into ${memberSyncs} (business_id, member_id, synced_at)
    select ${businessId}, ${memberId}, now()
    where not exists (
      select from ${memberSyncs}
      where business_id = ${businessId} and member_id = ${memberId}
        and synced_at > now() - interval '1 minute')
    on conflict (business_id, member_id) do update set synced_at = excluded.synced_at`);
}
