import { and, asc, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { businesses } from '../records/tables/business.tables.js';
import type { StaffDto } from './staff.dto.js';
import { invitations } from './staff.tables.js';

type Invitation = typeof invitations.$inferSelect;

function isInvitation(businessId: string, id: string): SQL | undefined {
  return and(eq(invitations.businessId, businessId), eq(invitations.id, id));
}

/** Inviting an email again renews its invitation. */
export async function upsertInvitation(executor: Executor, invitation: Invitation): Promise<void> {
  const { name, expiresAt } = invitation;
  await executor
    .insert(invitations)
    .values(invitation)
    .onConflictDoUpdate({
      target: [invitations.businessId, invitations.email],
      set: { name, expiresAt },
    });
}

export function listSentInvitations(
  executor: Executor,
  businessId: string,
): Promise<StaffDto['invitations']> {
  const { id, name, email, expiresAt } = invitations;
  return executor
    .select({ id, name, email, expiresAt })
    .from(invitations)
    .where(eq(invitations.businessId, businessId))
    .orderBy(asc(id));
}

/** Lists the unexpired invitations to `email`. */
export function listReceivedInvitations(
  executor: Executor,
  email: string,
): Promise<(Pick<Invitation, 'id' | 'businessId' | 'name'> & { businessName: string })[]> {
  const { id, businessId, name } = invitations;
  return executor
    .select({ id, businessId, name, businessName: businesses.name })
    .from(invitations)
    .innerJoin(businesses, eq(businesses.businessId, businessId))
    .where(and(eq(invitations.email, email), gt(invitations.expiresAt, sql`now()`)))
    .orderBy(asc(id));
}

/** Returns whether the invitation existed. */
export async function deleteInvitation(
  executor: Executor,
  businessId: string,
  id: string,
): Promise<boolean> {
  const { rowCount } = await executor.delete(invitations).where(isInvitation(businessId, id));
  return rowCount === 1;
}

export async function deleteReceivedInvitations(executor: Executor, email: string): Promise<void> {
  await executor.delete(invitations).where(eq(invitations.email, email));
}
