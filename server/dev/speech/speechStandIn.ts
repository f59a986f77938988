import { Module } from '@nestjs/common';
import type { StandIn } from '../standIn.js';

@Module({})
class SpeechStandInModule {}

export async function startSpeechStandIn(): Promise<StandIn> {
  return { environment: {}, module: { module: SpeechStandInModule }, close: async () => {} };
}
