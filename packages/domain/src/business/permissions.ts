import { toShopDay, type Instant } from '../calendar/shopDay.ts';
import { DomainError } from '../errors.ts';
import type { Business, Member, Role } from './business.records.ts';

/** The phone hides a control, and the server refuses the action, by this one table. */
const ROLES_BY_PERMISSION = {
  viewRecords: ['owner', 'technician'],
  editRecords: ['owner', 'technician'],
  viewReports: ['owner'],
  deleteCustomer: ['owner'],
  cancelInvoice: ['owner'],
  exceedExpenseLimit: ['owner'],
  voidAnyEntry: ['owner'],
  resolveFlags: ['owner'],
  importData: ['owner'],
  exportData: ['owner'],
  manageBusiness: ['owner'],
  manageStaff: ['owner'],
  buyPlan: ['owner'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(member: Pick<Member, 'role'>, permission: Permission): boolean {
  const allowedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(member.role);
}

export function assertPermission(
  member: Pick<Member, 'id' | 'role' | 'active'>,
  permission: Permission,
): void {
  if (!member.active) throw new DomainError('member_inactive', `member ${member.id} is inactive`);
  if (!hasPermission(member, permission)) {
    throw new DomainError('forbidden', `role ${member.role} lacks permission ${permission}`);
  }
}

/** A technician may void only their own entries of the same day. */
export function canVoidEntry(
  member: Member,
  entry: { memberId: string; at: Instant },
  now: Instant,
): boolean {
  if (hasPermission(member, 'voidAnyEntry')) return true;
  return entry.memberId === member.id && toShopDay(entry.at) === toShopDay(now);
}

/** Returns the largest outgoing entry that `member` may add, or null for no limit. */
export function getExpenseLimit(member: Member, business: Business): number | null {
  return hasPermission(member, 'exceedExpenseLimit') ? null : business.expenseLimit;
}
