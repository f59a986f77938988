import { getLabelledIndexes, getValueTicks } from './axisTicks';

describe('getValueTicks', () => {
  it('ends on the round value above the largest one', () => {
    expect(getValueTicks([7400, 9600, 0], 100)).toEqual([0, 5000, 10_000]);
  });

  it('extends below zero for a negative value', () => {
    expect(getValueTicks([-300, 2500], 100)).toEqual([-1000, 0, 1000, 2000, 3000]);
  });

  it('keeps the ticks minStep apart', () => {
    expect(getValueTicks([7], 100)).toEqual([0, 100]);
  });
});

describe('getLabelledIndexes', () => {
  it('labels every bar when the labels fit', () => {
    expect(getLabelledIndexes(3, 0.4)).toEqual([0, 1, 2]);
  });

  it('skips bars evenly when they do not', () => {
    expect(getLabelledIndexes(31, 4.2)).toEqual([0, 5, 10, 15, 20, 25]);
  });
});
