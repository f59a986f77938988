import { Module } from '@nestjs/common';
import { CONFIG, type Config } from '../config/config.js';
import { RateLimitModule } from '../rateLimit/rateLimit.module.js';
import { FrequentNameRepository } from './frequentName.repository.js';
import { SPEECH_RECOGNIZER, type SpeechRecognizer } from './speech/speechRecognizer.js';
import { WhisperRecognizer } from './speech/whisperRecognizer.js';
import { VoiceController } from './voice.controller.js';
import { VoiceService } from './voice.service.js';

function createSpeechRecognizer(config: Config): SpeechRecognizer | null {
  if (!config.SPEECH_URL) return null;
  return new WhisperRecognizer({
    url: config.SPEECH_URL,
    timeoutMs: config.SPEECH_TIMEOUT_MS,
    concurrency: config.SPEECH_CONCURRENCY,
    maxQueueLength: config.SPEECH_QUEUE_LENGTH,
  });
}

@Module({
  imports: [RateLimitModule],
  controllers: [VoiceController],
  providers: [
    VoiceService,
    FrequentNameRepository,
    { provide: SPEECH_RECOGNIZER, useFactory: createSpeechRecognizer, inject: [CONFIG] },
  ],
})
export class VoiceModule {}
