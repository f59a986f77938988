import type { CashDirection } from '@tezgah/domain';
import type { Intent, ReportMetric } from '../../voice.dto.js';
import type { Signal } from './signals.js';

interface Rule<Result> {
  result: Result;
  /** All must be present. Of a nested list, one is enough. */
  when: (Signal | Signal[])[];
  unless?: Signal[];
}

const MONEY_VERBS: Signal[] = ['shopPays', 'someonePays', 'shopTakes'];
const CASH_BOOK_WORDS: Signal[] = ['income', 'expense', 'intoCashBox', 'outOfCashBox'];

/** In each list the strongest evidence comes first, and the first rule that fits decides. */
export const INTENT_RULES: Rule<Intent>[] = [
  { result: 'unknown', when: ['refusal'] },
  { result: 'new_work_order', when: ['workOrder', 'fault'], unless: ['question', 'pending'] },
  {
    result: 'new_work_order',
    when: ['name', 'device', 'fault'],
    unless: ['sell', 'income', 'finished', ...MONEY_VERBS],
  },
  {
    result: 'new_work_order',
    when: ['device', 'devicePart', 'fault'],
    unless: ['sell', 'question', 'record', 'finished', 'ownAction', ...MONEY_VERBS],
  },
  {
    result: 'unknown',
    when: [['otherAction', 'otherTopic']],
    unless: ['currency', 'sell', 'fault', 'addCustomer'],
  },

  { result: 'report_query', when: ['metric', 'question'], unless: ['phone', 'currency'] },
  {
    result: 'report_query',
    when: ['metric'],
    unless: ['phone', 'amount', 'record', 'addCustomer'],
  },
  {
    result: 'unknown',
    when: [['question', 'finished']],
    unless: ['amount', 'phone', 'fault', 'sell', 'record'],
  },

  { result: 'new_sale', when: ['sell', 'quantity', 'product'] },
  { result: 'cash_entry', when: ['amount', CASH_BOOK_WORDS], unless: ['workOrder'] },
  { result: 'new_sale', when: ['sell'], unless: ['question'] },
  { result: 'new_work_order', when: ['workOrder'], unless: ['question'] },
  { result: 'new_work_order', when: ['device', 'fault', ['intake', 'deposit']] },
  {
    result: 'new_work_order',
    when: ['device', 'fault'],
    unless: [...MONEY_VERBS, 'paymentMethod'],
  },
  { result: 'new_work_order', when: ['device', 'fault'], unless: ['amount'] },
  { result: 'new_work_order', when: ['device', 'intake'], unless: ['amount'] },
  { result: 'new_customer', when: ['addCustomer'], unless: ['currency'] },

  { result: 'new_sale', when: ['productGiven'] },
  {
    result: 'new_sale',
    when: ['customerBuys', ['product', 'quantity']],
    unless: ['shopPays', 'expenseTopic'],
  },
  {
    result: 'new_sale',
    when: ['onAccount', ['product', 'quantity']],
    unless: ['someonePays', 'shopTakes'],
  },
  {
    result: 'new_sale',
    when: ['product', ['paymentMethod', 'handOver']],
    unless: ['amount', 'expenseTopic'],
  },
  {
    result: 'new_sale',
    when: ['product', 'quantity', 'handOver'],
    unless: ['shopTakes', 'expenseTopic'],
  },
  {
    result: 'new_sale',
    when: ['product', 'quantity', 'paymentMethod'],
    unless: ['shopPays', 'shopTakes', 'expenseTopic'],
  },

  { result: 'cash_entry', when: ['currency', [...MONEY_VERBS, 'paymentMethod']] },
  { result: 'new_work_order', when: ['device', ['repair', 'intake']] },
  { result: 'new_work_order', when: ['name', 'device', 'record'], unless: ['product'] },
  {
    result: 'new_work_order',
    when: ['name', 'fault', ['devicePart', 'repair', 'intake', 'record']],
  },
  {
    result: 'cash_entry',
    when: [
      'currency',
      ['moneyArrives', 'expenseTopic', 'incomeTopic', 'deposit', 'payment', 'cashBox'],
    ],
  },
  {
    result: 'cash_entry',
    when: [
      'amount',
      [...MONEY_VERBS, 'moneyArrives', 'paymentMethod'],
      ['name', 'expenseTopic', 'incomeTopic'],
    ],
  },
  {
    result: 'cash_entry',
    when: ['amount', [...MONEY_VERBS, 'expenseTopic', 'paymentMethod']],
    unless: ['unknownWord'],
  },
  { result: 'cash_entry', when: [['income', 'expense']], unless: ['unknownWord'] },
  {
    result: 'cash_entry',
    when: [
      ['shopPays', 'someonePays'],
      ['expenseTopic', 'debt'],
    ],
    unless: ['unknownWord'],
  },

  { result: 'new_work_order', when: ['repair', ['record', 'name']] },
  { result: 'new_customer', when: ['phone', ['name', 'record', 'customer']] },
  { result: 'new_customer', when: ['customer', 'record'], unless: ['product'] },
  {
    result: 'new_sale',
    when: ['quantity', 'product'],
    unless: ['unknownWord', 'shopTakes', 'moneyArrives', 'stock', 'fault'],
  },
  { result: 'new_sale', when: ['quantity', 'paymentMethod'], unless: ['shopPays', 'shopTakes'] },
  {
    result: 'new_work_order',
    when: ['name', 'device'],
    unless: ['question', 'otherAction', 'otherTopic'],
  },
  { result: 'new_work_order', when: ['devicePart', 'fault'] },
  { result: 'cash_entry', when: ['currency', 'ownAction'], unless: ['question', 'price', 'debt'] },
];

export const METRIC_RULES: Rule<ReportMetric>[] = [
  { result: 'top_items', when: ['bestSeller'] },
  {
    result: 'top_items',
    when: ['superlative', ['sell', 'sales', 'goods', 'product']],
    unless: ['debt', 'shortage', 'stock'],
  },
  { result: 'gross_profit', when: ['gross'] },
  { result: 'net_profit', when: ['profit'] },
  { result: 'turnover', when: ['turnover'] },
  { result: 'customer_balance', when: ['name', ['debt', 'balance'], 'question'] },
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
  { result: 'expenses', when: ['spending'] },
  {
    result: 'expenses',
    when: ['question', ['expense', 'shopPays', 'outOfCashBox']],
    unless: ['unknownWord'],
  },
  { result: 'open_orders', when: ['jobs', 'pending'], unless: ['name', 'record'] },
  { result: 'stock_level', when: ['shortage', 'product', 'question'], unless: ['which'] },
  { result: 'low_stock', when: ['shortage', ['goods', 'stock']] },
  { result: 'low_stock', when: ['reorder', 'question'] },
  {
    result: 'low_stock',
    when: [['shortage', 'reorder']],
    unless: ['unknownWord', 'name', 'jobs', 'fault', 'cashBox'],
  },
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

export const DIRECTION_RULES: Rule<CashDirection>[] = [
  { result: 'out', when: ['expense'] },
  { result: 'in', when: ['income'] },
  { result: 'out', when: ['outOfCashBox'] },
  { result: 'in', when: ['intoCashBox'] },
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

export function applyRules<Result>(
  rules: readonly Rule<Result>[],
  signals: ReadonlySet<Signal>,
): Result | undefined {
  const hasAny = (alternatives: Signal | Signal[]): boolean =>
    [alternatives].flat().some((signal) => signals.has(signal));
  return rules.find(({ when, unless = [] }) => when.every(hasAny) && !hasAny(unless))?.result;
}
