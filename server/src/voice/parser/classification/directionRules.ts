import type { CashDirection } from '@tezgah/domain';
import type { Rule } from './rules.js';

export const DIRECTION_RULES: Rule<CashDirection>[] = [
  { result: 'out', when: ['expense'] },
  { result: 'in', when: ['income'] },
  { result: 'out', when: ['outOfCashBox'] },
  { result: 'in', when: ['intoCashBox'] },

  // The verb and its subject. `aldım` is both "I bought" and "I received".
  { result: 'in', when: ['payer', 'debt'], unless: ['ownAction'] },
  { result: 'out', when: ['shopPays'] },
  { result: 'out', when: ['shopTakes', 'purchasePrice'] },
  { result: 'in', when: ['payer', ['someonePays', 'shopTakes', 'moneyArrives', 'debt']] },
  {
    result: 'in',
    when: [
      ['customer', 'deposit', 'incomeTopic'],
      ['shopTakes', 'moneyArrives'],
    ],
  },
  { result: 'in', when: ['customer', 'someonePays'] },

  // With no telling verb, what the money was for decides.
  { result: 'out', when: ['expenseTopic'] },
  {
    result: 'out',
    when: [
      ['shopTakes', 'customerBuys'],
      ['product', 'unknownWord'],
    ],
  },
  { result: 'in', when: [['payer', 'moneyArrives', 'incomeTopic', 'deposit', 'shopTakes']] },
  { result: 'out', when: [['someonePays', 'name', 'ownAction']] },
];
