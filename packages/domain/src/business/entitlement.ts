import { DAY_MS, type Instant } from '../calendar/shopDay.ts';
import { DomainError } from '../errors.ts';
import type { Business } from './business.records.ts';

export const TRIAL_DAY_COUNT = 90;
export const ENTITLEMENT_STATUSES = ['trial', 'active', 'expired'] as const;

export interface Entitlement {
  status: (typeof ENTITLEMENT_STATUSES)[number];
  /** When the business becomes, or became, read-only. */
  endsAt: Instant;
  remainingDayCount: number;
}

type EntitlementDates = Pick<Business, 'trialStart' | 'subscriptionEnd'>;

/** Derives the entitlement from its dates, so that it also expires on a phone that is offline. */
export function getEntitlement(business: EntitlementDates, now: Instant): Entitlement {
  const trialEndMs = Date.parse(business.trialStart) + TRIAL_DAY_COUNT * DAY_MS;
  const subscriptionEndMs = business.subscriptionEnd ? Date.parse(business.subscriptionEnd) : 0;
  const endMs = Math.max(trialEndMs, subscriptionEndMs);
  const nowMs = Date.parse(now);
  const endsAt = new Date(endMs).toISOString();

  if (nowMs >= endMs) return { status: 'expired', endsAt, remainingDayCount: 0 };
  return {
    status: nowMs < subscriptionEndMs ? 'active' : 'trial',
    endsAt,
    remainingDayCount: Math.ceil((endMs - nowMs) / DAY_MS),
  };
}

export function assertWritable(business: EntitlementDates, occurredAt: Instant): void {
  const { status, endsAt } = getEntitlement(business, occurredAt);
  if (status === 'expired') {
    throw new DomainError('read_only', `occurredAt ${occurredAt} is after the expiry ${endsAt}`);
  }
}
