import { splitWords } from '@tezgah/domain';

const NUMBER_PATTERN = /^[\d\s()+#./-]+$/;

/** Leading zeros distinguish neither phone numbers nor barcodes. */
function removeLeadingZeros(word: string): string {
  return word.replace(/^0+/, '');
}

/** Returns the words of `text`, and each also joined across punctuation: `usb`, `c`, `usbc`. */
export function getTextTokens(text: string): string[] {
  const joinedWords = text.split(/\s+/).map((chunk) => splitWords(chunk).join(''));
  return [...splitWords(text), ...joinedWords].map(removeLeadingZeros).filter(Boolean);
}

/** Returns a phone number, serial or barcode whole, and the endings by which people quote it. */
export function getCodeTokens(code: string): string[] {
  const compactCode = splitWords(code).join('');
  const endings = [10, 7, 4].map((length) => compactCode.slice(-length));
  return [compactCode, ...endings].map(removeLeadingZeros).filter(Boolean);
}

/** Returns the token prefixes that a record must all have. A spaced-out number is one prefix. */
export function getQueryTerms(query: string): string[] {
  const words = splitWords(query);
  return (NUMBER_PATTERN.test(query) ? [words.join('')] : words)
    .map(removeLeadingZeros)
    .filter(Boolean);
}
