import type { Instant } from '@tezgah/domain';
import type { VoiceCommand } from '../database/queries/voiceCommand.queries';
import type { AppErrorCode } from '../errors';

/** The same request would fail in the same way, so only the user repeats it. */
const PERMANENT_ERROR_CODES: AppErrorCode[] = [
  'invalid_audio',
  'recording_too_long',
  'speech_not_configured',
];

/** Spares an overloaded recogniser, and the member's rate limit. */
const RETRY_DELAY_MS = 60_000;

/** Returns whether a queued command is sent without the user asking for it. */
export function isDueForParsing(
  { errorCode, failedAt }: Pick<VoiceCommand, 'errorCode' | 'failedAt'>,
  now: Instant,
): boolean {
  if (!errorCode || !failedAt || errorCode === 'network_unavailable') return true;
  if (PERMANENT_ERROR_CODES.includes(errorCode)) return false;
  return Date.parse(now) - Date.parse(failedAt) >= RETRY_DELAY_MS;
}
