import { createCustomer, createStockItem } from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import { matchSpokenCustomer, matchSpokenItems } from './voiceMatch.queries';

const CUSTOMER_NAMES = ['Ayla Kaya', 'Ayla Kara', 'Emre Işık', 'Ali Demir', 'Zeynep'];
const ITEM_NAMES = [
  'USB-C kablo 1 m',
  '20 W şarj adaptörü',
  'Bluetooth kulaklık',
  'iPhone 13 ekran',
  'iPhone 11 ekran',
];

function toNames({ record, candidates }) {
  return { selected: record?.name ?? null, candidates: candidates.map(({ name }) => name) };
}

async function matchCustomer(spokenCustomer) {
  const client = await openOfflineClient();
  for (const [index, name] of CUSTOMER_NAMES.entries()) {
    await createCustomer(client, { name, phone: `+90532111220${index}` });
  }
  return toNames(await client.runQuery(matchSpokenCustomer, spokenCustomer));
}

async function matchItem(itemName) {
  const client = await openOfflineClient();
  for (const name of ITEM_NAMES) await createStockItem(client, { name });
  const [match] = await client.runQuery(matchSpokenItems, [itemName]);
  return toNames(match);
}

describe('matchSpokenCustomer', () => {
  it.each([
    ['the equal name beside a similar one', { customerName: 'Ayla Kaya' }, 'Ayla Kaya'],
    ['a name without its diacritics', { customerName: 'emre isik' }, 'Emre Işık'],
    ['the only customer with a first name', { customerName: 'Emre' }, 'Emre Işık'],
    ['a surname by its initial', { customerName: 'Ali D.' }, 'Ali Demir'],
    ['the owner of a number', { customerName: 'Ayla', phone: '+905321112201' }, 'Ayla Kara'],
  ])('selects %s', async (_title, spokenCustomer, expected) => {
    expect((await matchCustomer(spokenCustomer)).selected).toBe(expected);
  });

  it.each([
    ['namesakes', { customerName: 'Ayla' }, ['Ayla Kaya', 'Ayla Kara']],
    ['a misheard name', { customerName: 'Ali Temir' }, ['Ali Demir']],
    ['a name that may have a suffix', { customerName: 'Aliye' }, ['Ali Demir']],
    ['a customer stored with no surname', { customerName: 'Zeynep Şahin' }, ['Zeynep']],
    [
      'a namesake with another number',
      { customerName: 'Emre', phone: '+905051234567' },
      ['Emre Işık'],
    ],
    [
      'a number’s owner with another name',
      { customerName: 'Elif', phone: '+905321112202' },
      ['Emre Işık'],
    ],
  ])('only offers %s', async (_title, spokenCustomer, candidates) => {
    expect(await matchCustomer(spokenCustomer)).toEqual({ selected: null, candidates });
  });

  it.each(['Ayla Öztürk', 'Emre E.', undefined])('finds nobody for %s', async (customerName) => {
    expect(await matchCustomer({ customerName })).toEqual({ selected: null, candidates: [] });
  });

  it('leaves out a deleted customer', async () => {
    const client = await openOfflineClient();
    await client.saveMutation('deleteCustomer', { id: (await createCustomer(client)).id });

    const match = await client.runQuery(matchSpokenCustomer, { customerName: 'Ayla Kaya' });

    expect(match.candidates).toEqual([]);
  });
});

describe('matchSpokenItems', () => {
  it.each([
    ['kabloları', 'USB-C kablo 1 m'],
    ['adaptör', '20 W şarj adaptörü'],
    ['kulaklığı', 'Bluetooth kulaklık'],
    ['iPhone 13 ekranı', 'iPhone 13 ekran'],
  ])('selects the only item that fits "%s"', async (itemName, expected) => {
    expect((await matchItem(itemName)).selected).toBe(expected);
  });

  it.each([
    ['ekran', ['iPhone 13 ekran', 'iPhone 11 ekran']],
    ['iPhone 12 ekran', ['iPhone 13 ekran', 'iPhone 11 ekran']],
    ['şarj kablosu', ['USB-C kablo 1 m', '20 W şarj adaptörü']],
    ['blutooth', ['Bluetooth kulaklık']],
    ['USB-A', ['USB-C kablo 1 m']],
    ['hoparlör', []],
  ])('leaves the choice for "%s" to the user', async (itemName, candidates) => {
    expect(await matchItem(itemName)).toEqual({ selected: null, candidates });
  });
});
