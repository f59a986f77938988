import type { VoiceCommand } from '../../database/queries/voiceCommand.queries';

type Intent = VoiceCommand['intent'];

export interface CommandProps<Name extends Intent = Intent> {
  command: Extract<VoiceCommand, { intent: Name }>;
}

export type CommandFields<Name extends Intent> = CommandProps<Name>['command']['fields'];

/** An answered question is `confirmed` too, but it has saved nothing. */
export function hasSavedRecord({ status, intent }: VoiceCommand): boolean {
  return status === 'confirmed' && intent !== 'report_query';
}
