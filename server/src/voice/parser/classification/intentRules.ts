import type { Intent } from '../../voice.dto.js';
import { CASH_BOOK_WORDS, MONEY_VERBS, type Rule } from './rules.js';

export const INTENT_RULES: Rule<Intent>[] = [
  { result: 'unknown', when: ['refusal'], unless: ['refusalInFault'] },

  // A fault is free text and can hold any other cue, so a described repair is decided first.
  { result: 'new_work_order', when: ['workOrder', 'fault'], unless: ['question', 'pending'] },
  { result: 'new_work_order', when: ['workOrder', 'name', 'device', 'record'] },
  {
    result: 'new_work_order',
    when: ['name', 'device', 'fault'],
    unless: ['sell', 'income', 'finished', ...MONEY_VERBS],
  },
  {
    result: 'new_work_order',
    when: ['payer', 'device', 'fault'],
    unless: ['sell', 'income', 'finished', 'billedJob', 'someonePays'],
  },
  {
    result: 'new_work_order',
    when: ['device', 'devicePart', 'fault'],
    unless: ['sell', 'question', 'record', 'finished', 'ownAction', ...MONEY_VERBS],
  },

  // Requests outside the six intents, and questions, which must never become records.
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

  // The command names its kind of record, or at least a device and its fault.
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

  // A sale without the verb: `iki kılıf verdim`, `Ali bir kablo aldı`, `dört pil, nakit`.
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
  {
    result: 'new_sale',
    when: ['product', 'paymentMethod'],
    unless: [...MONEY_VERBS, 'moneyArrives', 'expenseTopic', 'billedJob', 'unknownWord'],
  },

  // Money that moved is a cash entry. Any other amount beside a device is an estimate.
  { result: 'cash_entry', when: ['currency', [...MONEY_VERBS, 'paymentMethod']] },
  { result: 'cash_entry', when: ['currency', 'moneyArrives'], unless: ['intake'] },
  { result: 'new_work_order', when: ['device', ['repair', 'intake']] },
  {
    result: 'new_work_order',
    when: ['name', 'device'],
    unless: ['question', 'otherAction', 'otherTopic', 'payment'],
  },
  {
    result: 'new_work_order',
    when: ['name', 'fault', ['devicePart', 'repair', 'intake', 'record']],
  },

  // A cash entry without its verb, currency or amount: `çay 50 lira`, `kirayı ödedim`.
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

  // Fragments, such as a name with a phone number or a quantity with a product.
  { result: 'new_work_order', when: ['repair', ['record', 'name']] },
  { result: 'new_customer', when: ['phone', ['name', 'record', 'customer']] },
  { result: 'new_customer', when: ['customer', 'record'], unless: ['product'] },
  {
    result: 'new_sale',
    when: ['quantity', 'product'],
    unless: ['unknownWord', 'shopTakes', 'moneyArrives', 'stock', 'fault'],
  },
  { result: 'new_sale', when: ['quantity', 'paymentMethod'], unless: ['shopPays', 'shopTakes'] },
  { result: 'new_work_order', when: ['devicePart', 'fault'] },
  { result: 'cash_entry', when: ['currency', 'ownAction'], unless: ['question', 'price', 'debt'] },
];
