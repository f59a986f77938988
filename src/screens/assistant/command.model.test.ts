import { hasSavedRecord } from './command.model';

describe('hasSavedRecord', () => {
  it.each([
    [true, 'confirmed', 'new_sale'],
    [false, 'confirmed', 'report_query'],
    [false, 'parsed', 'new_sale'],
  ])('is %s for a %s %s', (expected, status, intent) => {
    expect(hasSavedRecord({ status, intent })).toBe(expected);
  });
});
