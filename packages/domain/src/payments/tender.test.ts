import { settleTender } from './tender.ts';

it('records only the amount due of a larger cash tender', () => {
  expect(settleTender(120_000, { cash: 150_000 })).toEqual({
    payments: [{ method: 'cash', amount: 120_000 }],
    paid: 120_000,
    change: 30_000,
    remainder: 0,
    advance: 0,
  });
});

it('gives change from the cash part of a split payment', () => {
  expect(settleTender(120_000, { cash: 50_000, card: 100_000 })).toMatchObject({
    payments: [
      { method: 'cash', amount: 20_000 },
      { method: 'card', amount: 100_000 },
    ],
    change: 30_000,
  });
});

it('leaves what is not tendered as the remainder', () => {
  expect(settleTender(120_000, { transfer: 50_000 })).toMatchObject({
    paid: 50_000,
    remainder: 70_000,
  });
});

it('keeps a card payment above the amount due as an advance', () => {
  expect(settleTender(120_000, { card: 150_000 })).toMatchObject({ change: 0, advance: 30_000 });
});
