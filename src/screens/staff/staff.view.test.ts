import { toInvitationCardView, toMemberCardView } from './staff.view';

const NOW = '2027-01-08T09:00:00.000Z';
const MEMBER = {
  name: 'Can',
  email: 'can@example.test',
  role: 'technician',
  active: true,
  lastSyncedAt: null,
};

it('shows when a member last synced', () => {
  expect(
    toMemberCardView({ ...MEMBER, lastSyncedAt: '2027-01-07T15:40:00.000Z' }, NOW).metadata,
  ).toBe('Eşitleme: Dün 18:40');
});

it('marks a deactivated member in place of their role', () => {
  expect(toMemberCardView({ ...MEMBER, active: false }, NOW).badge.label).toBe('Erişimi kapalı');
});

it('marks an invitation that has expired', () => {
  expect(
    toInvitationCardView({ ...MEMBER, expiresAt: '2027-01-08T08:00:00.000Z' }, NOW).badge.label,
  ).toBe('Süresi doldu');
});
