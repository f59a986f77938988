import { readdirSync } from 'node:fs';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readExamples, scoreExample } from '../../dev/speech/scoring.js';
import { parseCommand } from '../../src/voice/parser/parseCommand.js';
import { parsedCommandSchema } from '../../src/voice/voice.dto.js';

const DIRECTORY = new URL('commands/', import.meta.url);
const examples = readdirSync(DIRECTORY).flatMap((name) => readExamples(new URL(name, DIRECTORY)));

it('misparses only the known exceptions among the example commands', () => {
  const mistakes = examples.map(scoreExample).filter(({ differences }) => differences.length > 0);

  expect(mistakes.map(({ text }) => text)).toEqual([
    'yeni müşteri su yılmaz 0555 000 11 22',
    'hesaba beş bin lira yattı coşkun sabahtan',
  ]);
});

it('answers any mixture of the examples’ words within the response schema', () => {
  const words = examples.flatMap((example) => ('text' in example ? example.text.split(' ') : []));
  const texts = fc
    .array(fc.constantFrom(...words), { maxLength: 20 })
    .map((parts) => parts.join(' '));

  fc.assert(
    fc.property(texts, fc.constantFrom('tr', 'en'), (text, language) => {
      const command = parseCommand({ text, language, recordedAt: '2027-01-08T07:00:00Z' });
      expect(parsedCommandSchema.safeParse(command).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('scores a field that was not expected as a mistake', () => {
  const { differences } = scoreExample({
    text: 'kargo için 80 lira gider',
    language: 'tr',
    recordedAt: '2027-01-08T07:00:00Z',
    intent: 'cash_entry',
    fields: { direction: 'out', amount: 8000 },
  });

  expect(differences).toEqual(['note: expected undefined, received "kargo"']);
});
