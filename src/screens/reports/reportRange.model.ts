import {
  getPeriodRange,
  isSameRange,
  type DayRange,
  type PeriodUnit,
  type ShopDay,
} from '@tezgah/domain';

export const PRESET_NAMES = [
  'today',
  'yesterday',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

const PERIOD_BY_PRESET: Record<PresetName, { unit: PeriodUnit; offset: number }> = {
  today: { unit: 'day', offset: 0 },
  yesterday: { unit: 'day', offset: -1 },
  thisWeek: { unit: 'week', offset: 0 },
  lastWeek: { unit: 'week', offset: -1 },
  thisMonth: { unit: 'month', offset: 0 },
  lastMonth: { unit: 'month', offset: -1 },
  thisYear: { unit: 'year', offset: 0 },
  lastYear: { unit: 'year', offset: -1 },
};

export function getPresetRange(name: PresetName, today: ShopDay): DayRange {
  const { unit, offset } = PERIOD_BY_PRESET[name];
  return getPeriodRange(unit, today, offset);
}

export function findPresetName(range: DayRange, today: ShopDay): PresetName | null {
  return PRESET_NAMES.find((name) => isSameRange(getPresetRange(name, today), range)) ?? null;
}

/** Moves one end of `range` to `day`. The other end follows when `day` passes it. */
export function moveRangeBound(range: DayRange, bound: keyof DayRange, day: ShopDay): DayRange {
  const movedRange = { ...range, [bound]: day };
  return movedRange.startDate <= movedRange.endDate ? movedRange : { startDate: day, endDate: day };
}
