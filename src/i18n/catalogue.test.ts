import { setLanguage, t } from '.';
import { en } from './en';
import { tr } from './tr';

function getVariablesByKey(messages, prefix = '') {
  return Object.entries(messages).reduce((variablesByKey, [key, value]) => {
    if (typeof value !== 'string')
      return { ...variablesByKey, ...getVariablesByKey(value, `${prefix}${key}.`) };
    return { ...variablesByKey, [prefix + key]: new Set(value.match(/(?<=\{\{)\w+/g)) };
  }, {});
}

afterEach(() => setLanguage('tr'));

it('has the same keys and variables in both languages', () => {
  expect(getVariablesByKey(en)).toEqual(getVariablesByKey(tr));
});

it.each([
  [1, '1 customer'],
  [2, '2 customers'],
  [1000, '1,000 customers'],
])('words the English count %i as "%s"', async (customerCount, expected) => {
  await setLanguage('en');

  expect(t('customers.count', { customerCount })).toBe(expected);
});

it('separates the thousands of a count', () => {
  expect(t('customers.count', { customerCount: 12_345 })).toBe('12.345 müşteri');
});

it('does not separate the thousands of an order number', () => {
  expect(t('workOrders.numberedTitle', { number: 12_345 })).toBe('İş emri #12345');
});

it('leaves message syntax in a user’s text as text', () => {
  expect(t('customers.deletion.title', { name: '$t(common.save) {{name}}' })).toBe(
    '$t(common.save) {{name}} silinsin mi?',
  );
});
