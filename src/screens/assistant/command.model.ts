import type { VoiceCommand } from '../../database/queries/voiceCommand.queries';

/** An answered question is `confirmed` too, but it has saved nothing. */
export function hasSavedRecord({ status, intent }: VoiceCommand): boolean {
  return status === 'confirmed' && intent !== 'report_query';
}
