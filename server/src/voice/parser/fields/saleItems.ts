import { MAX_LINE_COUNT, MAX_QUANTITY, QUANTITY_SCALE } from '@tezgah/domain';
import { formatNounPhrase } from '../entities/freeText.js';
import { readNumber } from '../entities/numbers.js';
import type { Token } from '../text/tokenize.js';
import type { Match, Utterance } from '../text/utterance.js';
import {
  COUNTERS,
  QUANTITY_WORDS,
  SALE_UNITS,
  SPECIFICATION_UNITS,
} from '../vocabulary/numbers.js';
import { PRODUCTS } from '../vocabulary/products.js';
import { ITEM_SEPARATORS, WORDS_AROUND_ITEM } from '../vocabulary/sales.js';

interface SaleItem {
  name: string;
  qty: number;
}

/** A quantity in thousandths, or the words of a name. */
type ListElement = number | Token[];

/** Reads `iki tane` or `yarım düzine`, but not the `20` of `20 watt`. */
export function readQuantity(utterance: Utterance, start: number): Match<number> | undefined {
  const number = readNumber(utterance, start);
  if (number && (number.hasSuffix || utterance.matchAt(SPECIFICATION_UNITS, number.end)))
    return undefined;
  const multiplier = utterance.matchAt(QUANTITY_WORDS, number?.end ?? start);
  const lastPart = multiplier ?? number;
  if (!lastPart) return undefined;

  const unit =
    utterance.matchAt(COUNTERS, lastPart.end) ?? utterance.matchAt(SALE_UNITS, lastPart.end);
  const value = Math.round((number?.value ?? 1) * (multiplier?.value ?? 1) * QUANTITY_SCALE);
  return value > 0 && value <= MAX_QUANTITY
    ? { start, end: (unit ?? lastPart).end, value }
    : undefined;
}

/** A name may start with a number, as after the quantity in `iki tane 13 Pro kılıfı`. */
function findNameEnd(utterance: Utterance, start: number): number {
  const end = readNumber(utterance, start)?.end ?? start + 1;
  // The instrumental also means "and": `kılıfla cam`.
  const isJoinedToNext =
    utterance.hasCase(start, 'instrumental') && utterance.matchBefore(PRODUCTS, end);
  return utterance.isBoundary(end) || isJoinedToNext || readQuantity(utterance, end)
    ? end
    : findNameEnd(utterance, end);
}

function readElements(utterance: Utterance, start: number): Match<ListElement[]> {
  const quantity = readQuantity(utterance, start);
  if (quantity && utterance.isBoundary(quantity.end))
    return { ...quantity, value: [quantity.value] };

  const nameStart = quantity?.end ?? start;
  const end = findNameEnd(utterance, nameStart);
  const name = utterance.trimSpan({ start: nameStart, end }, WORDS_AROUND_ITEM);
  return {
    start,
    end,
    value: [...(quantity ? [quantity.value] : []), ...(name.length > 0 ? [name] : [])],
  };
}

/** Splits what no stage consumed into items. An item with no spoken quantity is one unit. */
export function getSaleItems(utterance: Utterance): SaleItem[] {
  const { language } = utterance;
  utterance.consumePhrases(ITEM_SEPARATORS);
  const elements = utterance.findAll(readElements).flatMap(({ value }) => value);
  // A speaker puts all quantities before their items, or all after: `kılıf iki tane, cam üç tane`.
  const areQuantitiesLast = typeof elements.at(-1) === 'number' && typeof elements[0] !== 'number';

  const candidates = elements.flatMap((tokens, index) => {
    if (typeof tokens === 'number') return [];
    const [before, after] = [elements[index - 1], elements[index + 1]];
    const isLastItem = index === elements.length - 2;
    const neighbors = areQuantitiesLast ? [after] : [before, isLastItem && after];
    const quantity = neighbors.find((element) => typeof element === 'number');
    const isProduct = PRODUCTS.occursIn(tokens, language);
    const item = { name: formatNounPhrase(tokens, language), qty: quantity ?? QUANTITY_SCALE };
    return { item, isCertain: isProduct || quantity !== undefined };
  });
  const certainCandidates = candidates.filter(({ isCertain }) => isCertain);
  const chosen = certainCandidates.length > 0 ? certainCandidates : candidates;
  // An item that is named again was corrected: `iki kılıf, pardon, üç kılıf`.
  const itemsByName = new Map(chosen.map(({ item }) => [item.name, item]));
  return [...itemsByName.values()].slice(0, MAX_LINE_COUNT);
}
