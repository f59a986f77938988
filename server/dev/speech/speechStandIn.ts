import { Module } from '@nestjs/common';
import type { StandIn, StandInOptions } from '../standIn.js';
import { startFakeWhisperServer } from './fakeWhisperServer.js';

@Module({})
class SpeechStandInModule {}

export async function startSpeechStandIn({
  environment,
  printLine,
}: StandInOptions): Promise<StandIn> {
  const module = { module: SpeechStandInModule };
  if (environment.SPEECH_URL !== undefined) {
    return { environment: {}, module, close: async () => {} };
  }

  const { url, close } = await startFakeWhisperServer();
  printLine?.(
    'Speech:     a stand-in gives one sentence for any recording; set SPEECH_URL instead',
  );
  return { environment: { SPEECH_URL: url }, module, close };
}
