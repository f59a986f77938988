import { MAX_NOTE_LENGTH } from '@tezgah/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseCommand } from '../../src/voice/parser/parseCommand.js';
import { parsedCommandSchema, textRequestSchema } from '../../src/voice/voice.dto.js';

/** A command of each intent, with `_` where a number, a date or a name belongs. */
const TEMPLATES = [
  'gider yaz _ lira',
  'yeni müşteri Nuri Ak _',
  '_ tane kılıf sat',
  'Nuri Ak tablet açılmıyor _ gün sonra teslim',
  'Nuri Ak tablet açılmıyor _ ay sonra teslim tahmini _',
  'Nuri Ak tablet _ açılmıyor haftaya cuma',
  'son _ gün ciro',
  'son _ yıl ciro',
  '_ şubat _ ciro',
  '_ borcu ne kadar',
  'turnover for the last _ months',
  'sell _ cases',
];

const FRAGMENTS = [
  '9',
  '0',
  '1.',
  ',5',
  '-',
  '/',
  "'",
  'ı',
  'nın',
  '₺',
  '😀',
  '\u0307',
  'bin',
  'milyon ',
  'yüz ',
  'buçuk ',
  'pardon ',
  'hundred ',
];

const fillerArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS) }),
  fc
    .tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom(3, 4, 6, 9, 17))
    .map(([fragment, count]) => fragment.repeat(count)),
);

/** Returns what is wrong with the answer to `request`, or undefined if it is refused or valid. */
function findParsingError(request) {
  const { data } = textRequestSchema.safeParse(request);
  try {
    return data && parsedCommandSchema.safeParse(parseCommand(data)).error;
  } catch (error) {
    return error;
  }
}

it.each(TEMPLATES)(
  'answers "%s" within the response schema, whatever fills its gap',
  (template) => {
    const requestArbitrary = fc.record({
      text: fillerArbitrary.map((filler) => template.replaceAll('_', () => filler)),
      language: fc.constantFrom('tr', 'en'),
      recordedAt: fc.constantFrom(
        '2027-03-10T09:00:00Z',
        '1970-01-01T00:00:00Z',
        '8999-12-31T23:59:59Z',
        '9999-12-31T23:59:59Z',
      ),
    });
    const requests = fc.sample(requestArbitrary, {
      seed: 20_270_108,
      numRuns: 60,
      unbiased: true,
    });

    expect(requests.filter(findParsingError)).toEqual([]);
  },
);

it.each(FRAGMENTS)('answers a command that "%s" fills to the length limit', (fragment) => {
  const text = 'gider yaz '.padEnd(MAX_NOTE_LENGTH, fragment);

  expect(
    findParsingError({ text, language: 'tr', recordedAt: '2027-03-10T09:00:00Z' }),
  ).toBeUndefined();
});
