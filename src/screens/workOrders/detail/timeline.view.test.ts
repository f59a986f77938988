import { toTimeline } from './timeline.view';

const MONDAY = '2027-01-04T07:00:00.000Z';
const TUESDAY = '2027-01-05T07:00:00.000Z';

function createTimeline(records) {
  return toTimeline({ events: [], notes: [], payments: [], ...records }, () => 'Can Aydın');
}

it('lists payments between the intake and the delivery that they were saved with', () => {
  const timeline = createTimeline({
    events: [
      { kind: 'status_changed', status: 'delivered', at: TUESDAY },
      { kind: 'created', status: 'received', at: MONDAY },
    ],
    payments: [
      { kind: 'payment', amount: 50_000, at: MONDAY },
      { kind: 'payment', amount: 70_000, at: TUESDAY },
    ],
  });

  expect(timeline.map(({ text }) => text)).toEqual([
    'Müşteriye teslim edildi',
    '₺700,00 ödeme alındı',
    '₺500,00 ödeme alındı',
    'Cihaz teslim alındı',
  ]);
});

it('lists a void at its own time, under the member who made it', () => {
  const payment = { kind: 'payment', amount: 30_000, at: MONDAY, memberId: 'can' };

  expect(
    createTimeline({ payments: [{ ...payment, voidedAt: TUESDAY, voidedBy: 'hakan' }] }),
  ).toMatchObject([
    { text: '₺300,00 ödeme iptal edildi', at: TUESDAY, memberId: 'hakan' },
    { text: '₺300,00 ödeme alındı', at: MONDAY, memberId: 'can' },
  ]);
});
