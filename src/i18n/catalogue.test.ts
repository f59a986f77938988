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
])('words the English count %i as "%s"', async (customerCount, expected) => {
  await setLanguage('en');

  expect(t('customers.count', { customerCount })).toBe(expected);
});

it('leaves message syntax in a user’s text as text', () => {
  expect(t('customers.deletion.title', { name: '$t(common.save) {{name}}' })).toBe(
    '$t(common.save) {{name}} silinsin mi?',
  );
});
