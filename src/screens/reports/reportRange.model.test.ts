import { findPresetName, moveRangeBound } from './reportRange.model';

const RANGE = { startDate: '2026-12-28', endDate: '2027-01-03' };

describe('findPresetName', () => {
  it('names the preset that has the same days', () => {
    expect(findPresetName(RANGE, '2027-01-08')).toBe('lastWeek');
  });

  it('names none for any other range', () => {
    expect(findPresetName(RANGE, '2027-01-11')).toBeNull();
  });
});

describe('moveRangeBound', () => {
  it('keeps the other bound', () => {
    expect(moveRangeBound(RANGE, 'endDate', '2027-01-20')).toEqual({
      startDate: '2026-12-28',
      endDate: '2027-01-20',
    });
  });

  it('moves the end along when the start passes it', () => {
    expect(moveRangeBound(RANGE, 'startDate', '2027-01-20')).toEqual({
      startDate: '2027-01-20',
      endDate: '2027-01-20',
    });
  });
});
