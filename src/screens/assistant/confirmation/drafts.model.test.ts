import { toCashEntryDraft, toIntakeDraft } from './drafts.model';

const DEVICES = [
  { id: 'iphone', type: 'phone', brand: '', model: 'iPhone 13' },
  { id: 'galaxy', type: 'phone', brand: 'Samsung', model: 'Galaxy A54' },
  { id: 'laptop', type: 'laptop', brand: 'Lenovo', model: '' },
];

describe('toIntakeDraft', () => {
  it.each([
    [{ brand: 'Apple', model: 'iPhone 13' }, 'iphone'],
    [{ brand: 'Samsung', model: 'A54' }, 'galaxy'],
    [{ deviceType: 'laptop' }, 'laptop'],
  ])('selects the only stored device that fits %j', (fields, deviceId) => {
    expect(toIntakeDraft(fields, 'ayla', DEVICES)).toEqual({ customerId: 'ayla', deviceId });
  });

  it('leaves the choice among several fitting devices to the form', () => {
    expect(toIntakeDraft({ deviceType: 'phone' }, 'ayla', DEVICES)).toEqual({ customerId: 'ayla' });
  });

  it('does not take a model letter for an initial', () => {
    const devices = [{ id: 'iphone', type: 'phone', brand: 'Apple', model: 'iPhone XR' }];

    expect(toIntakeDraft({ model: 'iPhone X' }, 'ayla', devices).deviceId).toBeUndefined();
  });

  it('takes another model number for a new device', () => {
    const device = { brand: 'Samsung', model: 'A52' };

    expect(toIntakeDraft(device, 'ayla', DEVICES)).toEqual({ customerId: 'ayla', device });
  });
});

describe('toCashEntryDraft', () => {
  it('keeps a payer who is not a customer in the note of an income', () => {
    expect(toCashEntryDraft({ customerName: 'Veli', amount: 5000, note: 'hurda' })).toEqual({
      direction: 'in',
      amount: 5000,
      note: 'Veli · Hurda',
    });
  });
});
