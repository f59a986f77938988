/** No vowel, so that a code spells no word, and no letter that resembles a digit. */
const LETTERS = 'CDFHJKMNPRTVWXY';
const SYMBOLS = `${LETTERS}23456789`;

/** A code starts with a letter, so that a search for a number never finds one. */
const ALPHABETS = [LETTERS, SYMBOLS, SYMBOLS, SYMBOLS, SYMBOLS, SYMBOLS];
const CODE_PATTERN = new RegExp(`^${ALPHABETS.map((alphabet) => `[${alphabet}]`).join('')}$`);

/** The last 40 bits of a UUIDv7 are random. */
const RANDOM_HEX_DIGIT_COUNT = 10;

/** Returns the short code of the work order `id`. Codes are printed, so this must never change. */
export function getWorkOrderCode(id: string): string {
  let remainder = Number.parseInt(id.slice(-RANDOM_HEX_DIGIT_COUNT), 16);
  let code = '';
  for (const alphabet of ALPHABETS) {
    code += alphabet.charAt(remainder % alphabet.length);
    remainder = Math.floor(remainder / alphabet.length);
  }
  return code;
}

/** Returns the code that `text` spells in any case, or null. */
export function parseWorkOrderCode(text: string): string | null {
  const code = text.trim().toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}
