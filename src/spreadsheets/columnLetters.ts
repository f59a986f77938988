const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

/** `A` for index 0, `AA` for index 26. */
export function toColumnLetter(index: number): string {
  const letter = String.fromCharCode(FIRST_LETTER_CODE + (index % LETTER_COUNT));
  if (index < LETTER_COUNT) return letter;
  return toColumnLetter(Math.floor(index / LETTER_COUNT) - 1) + letter;
}

/** The inverse of `toColumnLetter`. */
export function toColumnIndex(letters: string): number {
  const digits = Array.from(letters, (letter) => letter.charCodeAt(0) - FIRST_LETTER_CODE);
  return digits.reduce((index, digit) => (index + 1) * LETTER_COUNT + digit, -1);
}
