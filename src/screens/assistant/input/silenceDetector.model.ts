import { MAX_RECORDING_SECONDS } from '@tezgah/domain';

export const SAMPLE_INTERVAL_MS = 100;

export interface RecordingProgress {
  /** The loudness in dBFS, once every `SAMPLE_INTERVAL_MS`. */
  levels: number[];
  durationMs: number;
}

/** Longer than a pause for thought within a sentence. */
const END_SILENCE_SAMPLE_COUNT = 2000 / SAMPLE_INTERVAL_MS;
const NO_SPEECH_SAMPLE_COUNT = 10_000 / SAMPLE_INTERVAL_MS;
/** A shorter sound, such as a dropped tool, is not speech. */
const MIN_SOUND_SAMPLE_COUNT = 3;

/** A microphone reports less than this until it has started. */
const MIN_SIGNAL_LEVEL = -100;
const MIN_SPEECH_LEVEL = -50;
const MIN_SPEECH_TO_NOISE_DB = 6;
/** A fan or a compressor varies by less than this, and speech by more. */
const MAX_STEADY_RANGE_DB = 4;

/** Returns, for each sample, the level that has lasted for `MIN_SOUND_SAMPLE_COUNT` samples. */
function getSustainedLevels(levels: number[]): number[] {
  return levels
    .slice(MIN_SOUND_SAMPLE_COUNT - 1)
    .map((_level, index) => Math.min(...levels.slice(index, index + MIN_SOUND_SAMPLE_COUNT)));
}

/**
 * Returns the number of samples after the last speech, or null if there is no speech. The threshold
 * lies halfway between the room's noise and the loudest voice, so that it rises in a noisy shop and
 * leaves out distant talk. Both come from the whole recording, which therefore needs no quiet start.
 */
function countSamplesSinceSpeech(levels: number[]): number | null {
  const startIndex = levels.findIndex((level) => level > MIN_SIGNAL_LEVEL);
  if (startIndex < 0) return null;
  const signalLevels = levels.slice(startIndex);
  const sustainedLevels = getSustainedLevels(signalLevels);

  const lowestLevels = [...signalLevels].sort((a, b) => a - b).slice(0, MIN_SOUND_SAMPLE_COUNT);
  const noiseLevel = Math.max(...lowestLevels);
  const voiceLevel = Math.max(...sustainedLevels);
  const threshold = Math.max(
    MIN_SPEECH_LEVEL,
    noiseLevel + MIN_SPEECH_TO_NOISE_DB,
    (noiseLevel + voiceLevel) / 2,
  );

  const sampleCount = sustainedLevels.reverse().findIndex((level) => level >= threshold);
  return sampleCount < 0 ? null : sampleCount;
}

function endsWithSteadySound(levels: number[]): boolean {
  const lastLevels = levels.slice(-END_SILENCE_SAMPLE_COUNT);
  return Math.max(...lastLevels) - Math.min(...lastLevels) <= MAX_STEADY_RANGE_DB;
}

export function containsSpeech(levels: number[]): boolean {
  return countSamplesSinceSpeech(levels) !== null;
}

/** Returns whether the speaker has finished, has never started, or has reached the time limit. */
export function shouldStopRecording({ levels, durationMs }: RecordingProgress): boolean {
  if (durationMs >= MAX_RECORDING_SECONDS * 1000) return true;
  const silentSampleCount = countSamplesSinceSpeech(levels);
  if (silentSampleCount === null) return levels.length >= NO_SPEECH_SAMPLE_COUNT;
  return silentSampleCount >= END_SILENCE_SAMPLE_COUNT || endsWithSteadySound(levels);
}
