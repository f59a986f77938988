import { DomainError } from '@tezgah/domain';
import { z } from 'zod';
import { BoundedQueue } from './boundedQueue.js';
import type { SpeechRecognizer, SpeechRequest } from './speechRecognizer.js';

export interface WhisperOptions {
  /** The inference address, such as `http://127.0.0.1:8080/inference`. */
  url: string;
  /** Covers the wait in the queue as well as the request. */
  timeoutMs: number;
  concurrency: number;
  maxQueueLength: number;
}

const replySchema = z.union([z.object({ text: z.string() }), z.object({ error: z.string() })]);

/** whisper-server's status for bad audio varies by version, so its `error` text decides. */
const BAD_AUDIO_ERROR = /conversion failed|failed to read/i;

/** whisper-server reuses a failed request's value for an absent field, so none is ever left out. */
function createForm({ audio, language, prompt }: SpeechRequest): FormData {
  const form = new FormData();
  form.set('file', audio, 'recording');
  form.set('language', language);
  form.set('prompt', prompt);
  form.set('response_format', 'json');
  return form;
}

async function readTranscript(response: Response): Promise<string> {
  // A JSON syntax error quotes the body, which could put a transcript into the log.
  const reply = replySchema.safeParse(await response.json().catch(() => undefined)).data;
  if (!reply) throw new Error(`the reply with status ${response.status} has no text or error`);
  if ('text' in reply) return reply.text;
  if (BAD_AUDIO_ERROR.test(reply.error)) throw new DomainError('invalid_audio', reply.error);
  throw new Error(`the reply has status ${response.status} and error "${reply.error}"`);
}

/** Calls a self-hosted whisper.cpp `whisper-server`. */
export class WhisperRecognizer implements SpeechRecognizer {
  private readonly queue: BoundedQueue;

  constructor(private readonly options: WhisperOptions) {
    this.queue = new BoundedQueue(options.concurrency, options.maxQueueLength);
  }

  async transcribeAudio(request: SpeechRequest): Promise<string> {
    const { url, timeoutMs } = this.options;
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await this.queue.runTask(async () =>
        readTranscript(await fetch(url, { method: 'POST', body: createForm(request), signal })),
      );
    } catch (cause) {
      if (cause instanceof DomainError) throw cause;
      throw new DomainError('speech_unavailable', 'whisper-server gave no transcript', { cause });
    }
  }
}
