import { formatIban, toEntitlementView, toPlanView } from './subscription.view';

it('shows the share of the trial that is left', () => {
  const view = toEntitlementView({
    status: 'trial',
    endsAt: '2027-02-22T09:00:00.000Z',
    remainingDayCount: 45,
  });

  expect(view).toMatchObject({ headline: '45 gün kaldı', trialShare: 0.5 });
});

it('shows the monthly price of a longer plan', () => {
  expect(toPlanView({ monthCount: 12, price: 499_000 }).subtitle).toBe('Ayda ₺415,83');
});

it('shows the price of a one-month plan once', () => {
  expect(toPlanView({ monthCount: 1, price: 49_900 })).toEqual({ title: '1 ay', value: '₺499,00' });
});

it('groups an IBAN in fours', () => {
  expect(formatIban('TR120000111122223333444455')).toBe('TR12 0000 1111 2222 3333 4444 55');
});
