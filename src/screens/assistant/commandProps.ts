import type { VoiceCommand } from '../../database/queries/voiceCommand.queries';

type Intent = VoiceCommand['intent'];

export interface CommandProps<Name extends Intent = Intent> {
  command: Extract<VoiceCommand, { intent: Name }>;
}

export type CommandFields<Name extends Intent> = CommandProps<Name>['command']['fields'];
