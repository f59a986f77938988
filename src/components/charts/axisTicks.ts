const MAX_STEP_COUNT = 3;
const STEP_MULTIPLIERS = [1, 2, 5];

/** Returns evenly spaced round values that span zero and all `values`, at least `minStep` apart. */
export function getValueTicks(values: readonly number[], minStep: number): number[] {
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(0, ...values);
  const roughStep = Math.max((maxValue - minValue) / MAX_STEP_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= roughStep);
  const step = (multiplier ?? 10) * magnitude;
  const firstIndex = Math.floor(minValue / step);
  const tickCount = Math.ceil(maxValue / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}

/**
 * Returns the indexes of evenly spaced bars whose labels, each `slotsPerLabel` bars wide, neither
 * overlap nor pass the last bar.
 */
export function getLabelledIndexes(barCount: number, slotsPerLabel: number): number[] {
  const stride = Math.ceil(slotsPerLabel);
  const lastIndex = barCount - 1 - Math.floor(stride / 2);
  return Array.from({ length: Math.floor(lastIndex / stride) + 1 }, (_, index) => index * stride);
}
