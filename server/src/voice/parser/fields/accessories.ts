import { formatNounPhrase } from '../entities/freeText.js';
import type { Match, Span, Utterance } from '../text/utterance.js';
import { AMBIGUOUS_DEVICE_WORDS, DEVICE_WORDS } from '../vocabulary/devices.js';
import {
  ACCESSORIES,
  ACCESSORY_JOINERS,
  ACCESSORY_MODIFIERS,
  MARKERS_AFTER_ACCESSORIES,
  MARKERS_BEFORE_ACCESSORIES,
} from '../vocabulary/workOrders.js';

/** Reads `kılıf` or `iki tane orijinal kol`. */
function readAccessory(utterance: Utterance, start: number): Span | undefined {
  const noun = utterance.matchAt(ACCESSORIES, start);
  if (noun) return noun;
  const modifier = utterance.matchAt(ACCESSORY_MODIFIERS, start);
  const rest = modifier && readAccessory(utterance, modifier.end);
  return rest && { start, end: rest.end };
}

function readAccessoryList(utterance: Utterance, start: number): Match<Span[]> | undefined {
  const first = readAccessory(utterance, start);
  if (!first) return undefined;
  const rest = readAccessoryList(
    utterance,
    utterance.matchAt(ACCESSORY_JOINERS, first.end)?.end ?? first.end,
  );
  return { start, end: (rest ?? first).end, value: [first, ...(rest?.value ?? [])] };
}

/** `kumandasıyla` came with the device, whereas `kumandası çalışmıyor` is its fault. */
function isHandedIn(utterance: Utterance, { start, end }: Span): boolean {
  return Boolean(
    utterance.hasCase(end - 1, 'instrumental') ||
    utterance.matchBefore(MARKERS_BEFORE_ACCESSORIES, start) ||
    utterance.matchAt(MARKERS_AFTER_ACCESSORIES, end),
  );
}

/** Headphones are an accessory only beside another device. */
function isRepairedDevice(utterance: Utterance, { start, end }: Span): boolean {
  const hasOtherDevice =
    utterance.hasPhrase(DEVICE_WORDS) ||
    utterance.tokens.some(({ deviceName }) => deviceName?.model);
  return (
    !hasOtherDevice &&
    utterance.tokens
      .slice(start, end)
      .some((token) => AMBIGUOUS_DEVICE_WORDS.hasWord(token, utterance.language))
  );
}

/** Consumes what the customer left with the device. */
export function extractAccessories(utterance: Utterance): string | undefined {
  const lists = utterance
    .findAll((_, start) => {
      const first = readAccessory(utterance, start);
      return first && !isRepairedDevice(utterance, first)
        ? readAccessoryList(utterance, start)
        : undefined;
    })
    .filter((list) => isHandedIn(utterance, list));
  for (const list of lists)
    utterance.consumeSpan(
      utterance.expandSpan(list, MARKERS_BEFORE_ACCESSORIES, MARKERS_AFTER_ACCESSORIES),
    );

  const names = lists
    .flatMap(({ value }) => value)
    .map(({ start, end }) =>
      formatNounPhrase(utterance.tokens.slice(start, end), utterance.language),
    );
  return names.join(', ') || undefined;
}
