import { SPACING } from '../../theme/tokens';
import { getLabelledIndexes, getValueTicks } from './axisTicks';

const MAX_BAR_WIDTH = 26;
/** The share of its slot that a bar fills. */
const BAR_RATIO = 0.62;
/** An estimate, because SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 7;

export interface Bar {
  axisLabel: string;
  value: number;
}

export interface BarSeries {
  bars: Bar[];
  /** The smallest distance between two grid lines that `formatTick` can tell apart. */
  minStep: number;
  formatTick: (value: number) => string;
}

export interface BarLayout {
  width: number;
  padding: { top: number; right: number; bottom: number; left: number };
  /** The width of one bar with the space around it. */
  slotWidth: number;
  barWidth: number;
  ticks: number[];
  labelledIndexes: number[];
}

function estimateLabelWidth(labels: string[]): number {
  return Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH + SPACING.sm;
}

export function getBarLayout({ bars, minStep, formatTick }: BarSeries, width: number): BarLayout {
  const values = bars.map((bar) => bar.value);
  const ticks = getValueTicks(values, minStep);
  const left = estimateLabelWidth(ticks.map(formatTick));
  const padding = { top: SPACING.sm, right: SPACING.xs, bottom: SPACING.xl, left };
  const slotWidth = (width - padding.left - padding.right) / bars.length;
  const labelWidth = estimateLabelWidth(bars.map((bar) => bar.axisLabel));
  return {
    width,
    padding,
    slotWidth,
    barWidth: Math.min(slotWidth * BAR_RATIO, MAX_BAR_WIDTH),
    ticks,
    labelledIndexes: getLabelledIndexes(bars.length, labelWidth / slotWidth),
  };
}
