import {
  listSelectableDevices,
  NEW_RECORD,
  resolveChoice,
  toNameSearch,
  toPhoneSearch,
} from './intakeSelection.model';

describe('toPhoneSearch', () => {
  it.each([
    ['0532 111 22 33', '5321112233'],
    ['00905321112233', '5321112233'],
    ['+49 1512 3456789', '5123456789'],
    ['0532 111', '532111'],
    ['0532', ''],
  ])('looks up %j as %j', (phoneText, expected) => {
    expect(toPhoneSearch(phoneText)).toBe(expected);
  });
});

describe('toNameSearch', () => {
  it('looks up a name while there is no number', () => {
    expect(toNameSearch({ name: 'Ay', phone: '' })).toBe('Ay');
  });

  it('does not look up a name beside a complete number', () => {
    expect(toNameSearch({ name: 'Ayla', phone: '0532 111 22 33' })).toBe('');
  });
});

describe('resolveChoice', () => {
  it('starts a new record when there is no candidate', () => {
    expect(resolveChoice([], null)).toBe(NEW_RECORD);
  });

  it('selects a single candidate', () => {
    expect(resolveChoice([{ id: 'a' }], null)).toBe('a');
  });

  it('leaves the choice among several candidates to the user', () => {
    expect(resolveChoice([{ id: 'a' }, { id: 'b' }], null)).toBeNull();
  });

  it('prefers the choice of a new record to a single candidate', () => {
    expect(resolveChoice([{ id: 'a' }], NEW_RECORD)).toBe(NEW_RECORD);
  });

  it('ignores a choice that is no longer a candidate', () => {
    expect(resolveChoice([{ id: 'a' }], 'b')).toBe('a');
  });
});

describe('listSelectableDevices', () => {
  it('keeps only the deleted device that the intake was started from', () => {
    const devices = [
      { id: 'a', deleted: true },
      { id: 'b', deleted: true },
    ];

    expect(listSelectableDevices(devices, 'b')).toEqual([{ id: 'b', deleted: true }]);
  });
});
