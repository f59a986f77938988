import { splitWords } from '@tezgah/domain';

/** Whisper learnt from subtitled video, so it fills silence with sound captions and credits. */
const HALLUCINATION_PATTERNS = [
  // Digits in parentheses are an area code.
  /\[[^\]]*\]|\([^)\d]*\)|\*[^*]*\*|♪/g,
  /alt ?yaz[ıi]:? m\.? ?k\b\.?/giu,
  /[iİ]zlediğiniz için (çok )?teşekkür(ler| ederi[mz])[.!]?/giu,
  /(kanal\p{L}* )?abone ol(mayı|un)[^.!]*[.!]?/giu,
  /bir sonraki videoda[^.!]*[.!]?/giu,
  /thank(s| you)( so much)? for watching[.!]?/gi,
  /(please|like and) subscribe[^.!]*[.!]?/gi,
  /subtitles by.*/gi,
];

/** A shorter excerpt of the prompt, such as one name, can be real speech. */
const MIN_ECHO_WORD_COUNT = 5;

/** Returns `transcript` on one line without what Whisper invents, or '' if nothing else is left. */
export function removeHallucinations(transcript: string, prompt: string): string {
  const speech = HALLUCINATION_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ' '),
    transcript,
  );
  const words = splitWords(speech);
  const isPromptEcho =
    words.length >= MIN_ECHO_WORD_COUNT && splitWords(prompt).join(' ').includes(words.join(' '));
  return words.length === 0 || isPromptEcho ? '' : speech.replace(/\s+/g, ' ').trim();
}
