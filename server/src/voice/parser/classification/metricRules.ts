import type { ReportMetric } from '../../voice.dto.js';
import { CASH_BOOK_WORDS, MONEY_VERBS, type Rule } from './rules.js';

export const METRIC_RULES: Rule<ReportMetric>[] = [
  { result: 'top_items', when: ['bestSeller'] },
  {
    result: 'top_items',
    when: ['superlative', ['sell', 'sales', 'goods', 'product']],
    unless: ['debt', 'shortage', 'stock'],
  },
  { result: 'gross_profit', when: ['gross'], unless: ['turnover', 'sales'] },
  { result: 'net_profit', when: ['profit'], unless: ['future', 'device'] },
  { result: 'turnover', when: ['turnover'] },
  {
    result: 'net_profit',
    when: ['net'],
    unless: ['device', 'cashBox', 'debt', 'sales', 'spending'],
  },

  // Debt is one customer's when a name is said. With goods, it is a sale on account instead.
  { result: 'customer_balance', when: ['name', ['debt', 'balance'], 'question'], unless: ['sell'] },
  {
    result: 'customer_balance',
    when: ['name', ['debt', 'balance']],
    unless: ['product', 'device', 'quantity', 'sell', 'income', ...MONEY_VERBS],
  },
  { result: 'receivables', when: ['debt', 'question'], unless: ['ownDebt', 'device'] },
  {
    result: 'receivables',
    when: ['debt'],
    unless: ['ownDebt', 'name', 'product', 'device', 'quantity', 'sell'],
  },
  { result: 'receivables', when: ['customer', 'balance'], unless: ['name'] },

  // `gider` also means drain, as in the part `gider hortumu`.
  { result: 'expenses', when: ['spending'], unless: ['product'] },
  {
    result: 'expenses',
    when: ['question', ['expense', 'shopPays', 'outOfCashBox']],
    unless: ['unknownWord'],
  },
  { result: 'open_orders', when: ['jobs', 'pending'], unless: ['name', 'record'] },

  // A shortage of one product asks for its level; otherwise for the list.
  { result: 'stock_level', when: ['shortage', 'product', 'question'], unless: ['which'] },
  { result: 'low_stock', when: ['shortage', ['goods', 'stock']] },
  { result: 'low_stock', when: ['reorder', 'question'] },
  {
    result: 'low_stock',
    when: [['shortage', 'reorder']],
    unless: ['unknownWord', 'name', 'jobs', 'fault', 'cashBox', 'sell'],
  },

  // Questions that do not name their figure: `ne kadar sattık`, `kaç kılıf var`.
  {
    result: 'turnover',
    when: [['sell', 'sales', 'income', 'intoCashBox'], 'question'],
    unless: ['product'],
  },
  { result: 'turnover', when: ['sales', 'period'], unless: ['product', 'name', 'quantity'] },
  { result: 'top_items', when: ['sell', 'question'], unless: ['quantity'] },
  {
    result: 'stock_level',
    when: ['stock', ['product', 'device', 'unknownWord']],
    unless: ['sell', 'fault', 'quantity'],
  },
  { result: 'cash_balance', when: ['cashBox', ['question', 'balance']], unless: ['device'] },
  {
    result: 'open_orders',
    when: ['jobs', 'question'],
    unless: ['name', 'unknownWord', 'price', 'finished'],
  },
  {
    result: 'stock_level',
    when: ['question', ['stock', 'availability'], ['product', 'device']],
    unless: ['price', 'fault', 'name'],
  },
  {
    result: 'stock_level',
    when: ['question', ['stock', 'remainder'], 'unknownWord'],
    unless: ['price', 'timeUnit'],
  },
  { result: 'stock_level', when: ['stock'], unless: ['sell', 'fault', 'quantity'] },
  {
    result: 'cash_balance',
    when: ['cashBox'],
    unless: ['unknownWord', 'name', 'product', 'device', 'fault', 'sell', ...CASH_BOOK_WORDS],
  },
];
