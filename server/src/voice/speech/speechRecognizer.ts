import type { Language } from '../../mail/mail.service.js';

export interface SpeechRequest {
  audio: Blob;
  language: Language;
  /** Text whose words and spelling the recogniser should prefer. */
  prompt: string;
}

export interface SpeechRecognizer {
  /** Rejects with `invalid_audio` or `speech_unavailable`. Only the latter is worth a retry. */
  transcribeAudio: (request: SpeechRequest) => Promise<string>;
}

/** The injection token of `SpeechRecognizer`, which is null when none is configured. */
export const SPEECH_RECOGNIZER = Symbol('SpeechRecognizer');
