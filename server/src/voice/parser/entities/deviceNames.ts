import { createToken, type DeviceName, type Token } from '../text/tokenize.js';
import { Utterance, type Match } from '../text/utterance.js';
import {
  BRAND_LABELS,
  BRANDS,
  ERROR_CODE_LABELS,
  MODEL_LETTERS,
  MODEL_WORDS,
  PRODUCT_LINES,
} from '../vocabulary/brands.js';
import { COUNTERS, LIRA, MEASUREMENT_UNITS } from '../vocabulary/numbers.js';
import { formatName, isOrdinaryWord } from './nameWords.js';
import { readNumber } from './numbers.js';

interface DeviceNameMatch extends Match<DeviceName> {
  /** What was said, in the maker's spelling. */
  text: string;
}

/** `A54`, `S21FE`, `9T`. */
const MODEL_CODE = /^([a-z]{1,4}\d{1,5}(s|t|c|x|fe)?|\d{1,2}(s|t|c|x))$/;
/** Without a brand, only the commonest shape counts as a model. */
const STANDALONE_MODEL_CODE = /^[ajmps]\d{1,2}(s|fe)?$/;
const MAX_SPOKEN_MODEL_NUMBER = 99;

/** Stops before a price: `on üç bin lira` after a product line is 13 and then 1,000 lira. */
function readModelNumber(
  utterance: Utterance,
  start: number,
  isExpected: boolean,
): Match<string> | undefined {
  const isDigits = /^[1-9]/.test(utterance.getToken(start)?.word ?? '');
  const wholeNumber = readNumber(utterance, start);
  const shortNumber = readNumber(utterance, start, MAX_SPOKEN_MODEL_NUMBER);
  const number = shortNumber ?? (isDigits ? wholeNumber : undefined);
  if (!number || number.value < 2 || !Number.isInteger(number.value)) return undefined;

  const isCutShort = number.end !== wholeNumber?.end;
  if (isCutShort && !(isExpected && number.value > 10)) return undefined;
  const hasUnit =
    !utterance.isBoundary(number.end) &&
    [LIRA, COUNTERS, MEASUREMENT_UNITS].some((units) => utterance.matchAt(units, number.end));
  return hasUnit ? undefined : { ...number, value: String(number.value) };
}

function readWrittenCode(
  utterance: Utterance,
  start: number,
  pattern: RegExp,
): Match<string> | undefined {
  const code = utterance.getToken(start)?.stems.find((stem) => pattern.test(stem));
  const isErrorCode =
    utterance.matchAt(ERROR_CODE_LABELS, start + 1) ??
    utterance.matchBefore(ERROR_CODE_LABELS, start);
  return code && !isErrorCode ? { start, end: start + 1, value: code.toUpperCase() } : undefined;
}

/** Reads `a elli dört` as `A54`. */
function readSpokenCode(utterance: Utterance, start: number): Match<string> | undefined {
  const letter = utterance.matchAt(MODEL_LETTERS, start);
  const number = letter && readModelNumber(utterance, letter.end, true);
  return letter && number && { start, end: number.end, value: letter.value + number.value };
}

/** Reads the words and the one number or code that follow a brand or a product line. */
function readModelParts(
  utterance: Utterance,
  start: number,
  firstParts: string[],
): Match<string[]> {
  const parts = [...firstParts];
  let end = start;
  while (!utterance.isBoundary(end) && !utterance.tokens[end - 1]?.text.includes("'")) {
    const numberPart = parts.some((part) => /\d/.test(part))
      ? undefined
      : (readWrittenCode(utterance, end, MODEL_CODE) ??
        readSpokenCode(utterance, end) ??
        readModelNumber(utterance, end, parts.length > 0));
    const part = numberPart ?? utterance.matchAt(MODEL_WORDS, end);
    if (!part) break;
    parts.push(part.value);
    end = part.end;
  }
  return { start, end, value: parts };
}

/** Reads the start of a model that is said without its brand: `A54`, `es yirmi bir`, `on üç pro`. */
function readStandaloneModel(utterance: Utterance, start: number): Match<string> | undefined {
  const spokenCode = utterance.language === 'tr' ? readSpokenCode(utterance, start) : undefined;
  if (spokenCode && /\d\d/.test(spokenCode.value)) return spokenCode;
  const number = readModelNumber(utterance, start, false);
  if (number && utterance.matchAt(MODEL_WORDS, number.end)?.value.startsWith('Pro')) return number;
  return readWrittenCode(utterance, start, STANDALONE_MODEL_CODE);
}

/** A brand in no list is known by its label: `Uğur marka`. */
function readBrand(utterance: Utterance, start: number): Match<string> | undefined {
  const { language } = utterance;
  const listedBrand = utterance.matchAt(BRANDS, start);
  const token = utterance.getToken(start);
  const label = utterance.isBoundary(start + 1)
    ? undefined
    : utterance.matchAt(BRAND_LABELS, start + 1);
  if (listedBrand || !token || !label) return listedBrand;

  const labelsNextWord =
    utterance.matchAt(BRANDS, label.end) ?? utterance.matchAt(PRODUCT_LINES, label.end);
  if (labelsNextWord || isOrdinaryWord(token, language)) return undefined;
  return { start, end: label.start, value: formatName([token], token.word, language) };
}

function readDeviceName(utterance: Utterance, start: number): DeviceNameMatch | undefined {
  const brand = utterance.matchAt(PRODUCT_LINES, start) ? undefined : readBrand(utterance, start);
  const line = utterance.matchAt(PRODUCT_LINES, brand?.end ?? start);
  const code = readStandaloneModel(utterance, start);
  const head = line ?? brand ?? code;
  if (!head) return undefined;

  const firstPart = line?.value.name ?? code?.value;
  const { end, value: parts } = readModelParts(utterance, head.end, firstPart ? [firstPart] : []);
  return {
    start,
    end,
    text: [...(brand ? [brand.value] : []), ...parts].join(' '),
    value: { brand: brand?.value ?? line?.value.brand, model: parts.join(' ') || undefined },
  };
}

/**
 * Replaces each brand and model by one token in the maker's spelling, so that no later stage takes
 * the number in `ayfon on üç` for a price or a quantity.
 */
export function mergeDeviceNames(utterance: Utterance): Utterance {
  const { language, today } = utterance;
  const tokens: Token[] = [...utterance.tokens];
  for (const { start, end, text, value } of utterance.findAll(readDeviceName).reverse()) {
    const token = createToken(text, tokens[end - 1]?.separator ?? '', language);
    tokens.splice(start, end - start, { ...token, deviceName: value });
  }
  return new Utterance(tokens, language, today);
}
