import { DomainError, MAX_RECORDING_SECONDS } from '@tezgah/domain';

/** A recorder that is stopped at the limit runs slightly past it. */
const TOLERANCE_SECONDS = 0.9;

const WAV_HEADER_BYTES = 44;
const WAV_BYTE_RATE_OFFSET = 28;

/** Offsets from the type of a version 0 `mvhd` box (ISO/IEC 14496-12). */
const MOVIE_HEADER_OFFSETS = { version: 4, timescale: 16, duration: 20, end: 24 };

function readWavSeconds(audio: Buffer): number | undefined {
  if (audio.length < WAV_HEADER_BYTES || audio.toString('ascii', 8, 16) !== 'WAVEfmt ')
    return undefined;
  return (audio.length - WAV_HEADER_BYTES) / audio.readUInt32LE(WAV_BYTE_RATE_OFFSET);
}

function readMp4Seconds(audio: Buffer): number | undefined {
  const boxIndex = audio.toString('ascii', 4, 8) === 'ftyp' ? audio.indexOf('mvhd') : -1;
  if (boxIndex < 0) return undefined;
  const box = audio.subarray(boxIndex);
  const { version, timescale, duration, end } = MOVIE_HEADER_OFFSETS;
  if (box.length < end || box[version] !== 0) return undefined;
  return box.readUInt32BE(duration) / box.readUInt32BE(timescale);
}

/**
 * Refuses an empty recording, and an m4a or WAV one that is too long. Other formats are bounded
 * only by their size and the recogniser's timeout.
 */
export function assertRecordingLength(audio: Buffer): void {
  if (audio.length === 0) throw new DomainError('invalid_audio', 'audio has 0 bytes');
  const seconds = readMp4Seconds(audio) ?? readWavSeconds(audio) ?? 0;
  if (seconds > MAX_RECORDING_SECONDS + TOLERANCE_SECONDS) {
    throw new DomainError(
      'recording_too_long',
      `audio lasts ${Math.round(seconds)} s; the limit is ${MAX_RECORDING_SECONDS} s`,
    );
  }
}
