import { listOrderMessages } from './message.view';

function listMessages(overrides, account = { balance: 0, openDepositTotal: 0 }) {
  const order = {
    id: '01a2b3c4-0000-7000-8000-000000000158',
    status: 'received',
    estimate: null,
    total: 0,
    paid: 0,
    trackingUrl: 'https://tezgah.example.test/track/abc',
    customer: { name: 'Ayla Kaya' },
    device: { type: 'phone', brand: 'Apple', model: 'iPhone 13' },
    ...overrides,
  };
  return listOrderMessages(order, account, 'Usta Teknik');
}

it('gives the code and the tracking link of a received order', () => {
  expect(listMessages({})).toEqual([
    {
      kind: 'received',
      text: 'Merhaba Ayla Kaya,\niPhone 13 cihazınızı teslim aldık. Servis kodunuz: Y9CCCC\nTakip: https://tezgah.example.test/track/abc\nUsta Teknik',
    },
  ]);
});

it('quotes the total in place of the estimate once the order has lines', () => {
  const [message] = listMessages({ status: 'diagnosing', estimate: 100_000, total: 420_000 });

  expect(message.text).toContain('KDV dahil ₺4.200,00.');
});

it('takes the deposit off the amount of a ready order', () => {
  const [message] = listMessages({ status: 'ready', total: 420_000, paid: 100_000 });

  expect(message.text).toContain('Ödenecek tutar: ₺3.200,00');
});

it('offers only the debt reminder for a delivered order', () => {
  expect(listMessages({ status: 'delivered' }, { balance: 30_000, openDepositTotal: 0 })).toEqual([
    { kind: 'debt', text: expect.stringContaining('₺300,00 borç') },
  ]);
});

it('reminds of the amount on account, and names the deposit that does not lower it', () => {
  const account = { balance: -20_000, openDepositTotal: 50_000 };

  expect(listMessages({}, account).at(-1).text).toMatch(/₺300,00 veresiye.*\n.*₺500,00 kapora/);
});
