import { getQuestionRange, toBalanceAnswer, toReportAnswer } from './answer.view';

const REPORT = {
  range: { startDate: '2027-01-04', endDate: '2027-01-10' },
  turnover: 100_000,
  grossProfit: 40_000,
  expenses: 45_050,
  netProfit: -5050,
  deliveryCount: 1,
  saleCount: 0,
};

it.each([
  ['turnover', '₺1.000,00'],
  ['gross_profit', '₺400,00'],
  ['expenses', '₺450,50'],
  ['net_profit', '−₺50,50'],
])('answers %s with the report’s figure', (metric, expected) => {
  expect(toReportAnswer(metric, REPORT).value).toBe(expected);
});

it.each([
  ['turnover', { startDate: '2027-01-09', endDate: '2027-01-09' }],
  ['net_profit', { startDate: '2027-01-01', endDate: '2027-01-31' }],
])('takes the unspoken period of %s from the Istanbul day of the question', (metric, expected) => {
  expect(getQuestionRange({ metric }, '2027-01-08T21:30:00.000Z')).toEqual(expected);
});

it.each([
  [150_000, '₺1.500,00', 'Borcu var'],
  [-20_000, '₺200,00', 'Avansı var'],
  [0, '₺0,00', 'Borcu yok'],
])('words a balance of %i kuruş', (balance, value, caption) => {
  expect(toBalanceAnswer({ name: 'Ayla Kaya', balance })).toMatchObject({ value, caption });
});
