import { Inject, Injectable } from '@nestjs/common';
import { DomainError } from '@tezgah/domain';
import type { Membership } from '../auth/user.repository.js';
import { RateLimiter, type RateLimit } from '../rateLimit/rateLimiter.js';
import { FrequentNameRepository } from './frequentName.repository.js';
import { parseCommand } from './parser/parseCommand.js';
import { removeHallucinations } from './speech/hallucinations.js';
import { createPrompt } from './speech/prompt.js';
import { assertRecordingLength } from './speech/recordingLength.js';
import { SPEECH_RECOGNIZER, type SpeechRecognizer } from './speech/speechRecognizer.js';
import type { AudioRequestDto, ParsedCommandDto, VoiceRequestDto } from './voice.dto.js';

const RECORDINGS_PER_MEMBER: RateLimit = {
  name: 'recordings per member',
  maxRequestCount: 20,
  windowSeconds: 60,
};

@Injectable()
export class VoiceService {
  constructor(
    @Inject(SPEECH_RECOGNIZER) private readonly recognizer: SpeechRecognizer | null,
    private readonly frequentNames: FrequentNameRepository,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async parseRequest(membership: Membership, request: VoiceRequestDto): Promise<ParsedCommandDto> {
    const text = 'text' in request ? request.text : await this.transcribeAudio(membership, request);
    return parseCommand({ text, language: request.language, recordedAt: request.recordedAt });
  }

  private async transcribeAudio(
    membership: Membership,
    { audio, language }: AudioRequestDto,
  ): Promise<string> {
    if (!this.recognizer) throw new DomainError('speech_not_configured', 'SPEECH_URL is not set');
    assertRecordingLength(Buffer.from(await audio.arrayBuffer()));
    await this.rateLimiter.countRequest(RECORDINGS_PER_MEMBER, membership.id);

    const names = await this.frequentNames.listCustomerNames(membership.businessId);
    const prompt = createPrompt(language, names);
    const transcript = await this.recognizer.transcribeAudio({ audio, language, prompt });
    return removeHallucinations(transcript, prompt);
  }
}
