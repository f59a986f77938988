/** Control characters other than tab and line breaks, lone surrogates, and U+FFFE and U+FFFF. */
const UNSTORABLE_CHARACTERS = /(?![\t\n\r])[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

/** Removes the characters that PostgreSQL or XML cannot hold. None of them is visible. */
export function toStorableText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function isStorableText(text: string): boolean {
  return toStorableText(text) === text;
}
