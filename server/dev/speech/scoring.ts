import { readFileSync } from 'node:fs';
import { foldText, toShopDay } from '@tezgah/domain';
import { z } from 'zod';
import { LANGUAGES } from '../../src/mail/mail.service.js';
import { readNumber } from '../../src/voice/parser/entities/numbers.js';
import { parseCommand } from '../../src/voice/parser/parseCommand.js';
import { tokenizeText } from '../../src/voice/parser/text/tokenize.js';
import { Utterance } from '../../src/voice/parser/text/utterance.js';

/** A Friday. The examples' dates are relative to it, unless one has its own `recordedAt`. */
const RECORDED_AT = '2027-01-08T07:00:00Z';

/** These need only contain the expected text. Other text must equal it. */
const FREE_TEXT_FIELDS = new Set(['fault', 'model', 'accessories', 'note', 'itemName', 'name']);

const objectSchema = z.record(z.string(), z.unknown());
const numeralSchema = z.object({ input: z.string(), expected: z.number() });
const commandSchema = z.object({
  language: z.enum(LANGUAGES),
  text: z.string(),
  recordedAt: z.iso.datetime().default(RECORDED_AT),
  intent: z.string(),
  fields: objectSchema,
});
const exampleSchema = z.union([commandSchema, numeralSchema]);

type Example = z.infer<typeof exampleSchema>;

export interface ExampleResult {
  text: string;
  /** Absent for a numeral. */
  isIntentCorrect?: boolean;
  /** Empty when the example is parsed correctly. */
  differences: string[];
}

export function readExamples(path: string | URL): Example[] {
  const lines = readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '');
  return lines.map((line) => exampleSchema.parse(JSON.parse(line)));
}

/** Ignores case and diacritics. A field that is present but not expected is a difference. */
function listDifferences(key: string, expected: unknown, actual: unknown): string[] {
  if (Array.isArray(expected) && Array.isArray(actual) && expected.length === actual.length) {
    return expected.flatMap((element, index) => listDifferences(key, element, actual[index]));
  }
  const expectedObject = objectSchema.safeParse(expected).data;
  const actualObject = objectSchema.safeParse(actual).data;
  if (expectedObject && actualObject) {
    return Object.keys({ ...expectedObject, ...actualObject }).flatMap((field) =>
      listDifferences(field, expectedObject[field], actualObject[field]),
    );
  }
  const isMatch =
    typeof expected === 'string' && typeof actual === 'string'
      ? matchesText(key, expected, actual)
      : expected === actual;
  return isMatch
    ? []
    : [`${key}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`];
}

function matchesText(key: string, expected: string, actual: string): boolean {
  return FREE_TEXT_FIELDS.has(key)
    ? foldText(actual).includes(foldText(expected))
    : foldText(actual) === foldText(expected);
}

function parseNumeral(text: string): number | undefined {
  const tokens = tokenizeText(text, 'tr');
  const number = readNumber(new Utterance(tokens, 'tr', toShopDay(RECORDED_AT)), 0);
  return number?.end === tokens.length ? number.value : undefined;
}

export function scoreExample(example: Example): ExampleResult {
  if ('input' in example) {
    const { input, expected } = example;
    return { text: input, differences: listDifferences('value', expected, parseNumeral(input)) };
  }
  const { intent, fields } = parseCommand(example);
  const isIntentCorrect = intent === example.intent;
  const differences = isIntentCorrect
    ? listDifferences('fields', example.fields, fields)
    : listDifferences('intent', example.intent, intent);
  return { text: example.text, isIntentCorrect, differences };
}
