import { mergeEdit } from './mergeEdit.ts';

const record = { name: 'Ayla', note: 'Komşu', updatedAt: '2026-03-02T10:00:00.000Z' };

it('keeps a field that the edit leaves undefined', () => {
  expect(
    mergeEdit(record, { name: 'Ayla Kaya', note: undefined }, '2026-03-02T11:00:00.000Z'),
  ).toEqual({
    name: 'Ayla Kaya',
    note: 'Komşu',
    updatedAt: '2026-03-02T11:00:00.000Z',
  });
});

it('clears a field that the edit sets to null', () => {
  expect(mergeEdit(record, { note: null }, record.updatedAt).note).toBeNull();
});

it('drops an edit that occurred before the last one', () => {
  expect(mergeEdit(record, { name: 'Ayla Kaya' }, '2026-03-02T09:00:00.000Z')).toBe(record);
});
