import { getEntitlement } from './entitlement.ts';

const trialStart = '2026-01-01T00:00:00.000Z';

it.each([
  ['2026-01-01T00:00:00.000Z', 'trial', 90],
  ['2026-03-31T23:59:59.999Z', 'trial', 1],
  ['2026-04-01T00:00:00.000Z', 'expired', 0],
])('with no subscription, is at %s %s with %d days left', (now, status, remainingDayCount) => {
  expect(getEntitlement({ trialStart, subscriptionEnd: null }, now)).toEqual({
    status,
    remainingDayCount,
    endsAt: '2026-04-01T00:00:00.000Z',
  });
});

it.each([
  ['2026-05-31T00:00:00.000Z', 'active'],
  ['2026-06-01T00:00:00.000Z', 'expired'],
])('with a subscription until June, is at %s %s', (now, status) => {
  const business = { trialStart, subscriptionEnd: '2026-06-01T00:00:00.000Z' };

  expect(getEntitlement(business, now).status).toBe(status);
});

it('returns to the trial when a subscription ends before it', () => {
  const business = { trialStart, subscriptionEnd: '2026-02-01T00:00:00.000Z' };

  expect(getEntitlement(business, '2026-03-01T00:00:00.000Z').status).toBe('trial');
});
