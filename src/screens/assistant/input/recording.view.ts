import { MAX_RECORDING_SECONDS } from '@tezgah/domain';

/** The levels at which a bar is empty and full, in dBFS. */
const EMPTY_BAR_LEVEL = -55;
const FULL_BAR_LEVEL = -5;

/** Returns the heights of the meter's bars from 0 to 1. The last bar is the newest level. */
export function toBarRatios(levels: number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_value, index) => {
    const level = levels.at(index - barCount) ?? EMPTY_BAR_LEVEL;
    const ratio = (level - EMPTY_BAR_LEVEL) / (FULL_BAR_LEVEL - EMPTY_BAR_LEVEL);
    return Math.min(1, Math.max(0, ratio));
  });
}

function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** `0:07 / 1:00`. */
export function formatRecordingTime(durationMs: number): string {
  return `${formatSeconds(Math.floor(durationMs / 1000))} / ${formatSeconds(MAX_RECORDING_SECONDS)}`;
}
