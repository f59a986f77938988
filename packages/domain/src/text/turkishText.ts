const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** `~` follows every ASCII letter, so `c~` sorts after all words in `c` and before `d`. */
const SORT_KEY_BY_LETTER: Record<string, string> = {
  ç: 'c~',
  ğ: 'g~',
  ı: 'h~',
  ö: 'o~',
  ş: 's~',
  ü: 'u~',
};

function removeDiacritics(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '');
}

/** Returns `text` in lower case with no diacritics, so that `IŞIK` and `isik` compare equal. */
export function foldText(text: string): string {
  return removeDiacritics(text.toLowerCase()).replace(/ı/g, 'i');
}

/** Returns the folded words and numbers of `text`. */
export function splitWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns a key whose binary order is the Turkish alphabetical order of `text`. */
export function toSortKey(text: string): string {
  const lowerCaseText = text.normalize().replace(/I/g, 'ı').replace(/İ/g, 'i').toLowerCase();
  return removeDiacritics(
    lowerCaseText.trim().replace(/[çğıöşü]/g, (letter) => SORT_KEY_BY_LETTER[letter] ?? letter),
  );
}
