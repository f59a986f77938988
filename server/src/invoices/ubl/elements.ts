import { toDecimalAmount } from '@tezgah/domain';
import type { create } from 'xmlbuilder2';

export type XmlElement = ReturnType<typeof create>;

export const CURRENCY_CODE = 'TRY';

/**
 * Appends the element `name` with `text`, or nothing for null. xmlbuilder2 leaves an ampersand
 * unescaped where it looks like an entity, as in `AR&GE;`, so ampersands are escaped here.
 */
export function appendText(
  parent: XmlElement,
  name: string,
  text: string | null,
  attributes: Record<string, string> = {},
): void {
  if (text !== null) parent.ele(name, attributes).txt(text.replaceAll('&', '&amp;'));
}

export function appendAmount(parent: XmlElement, name: string, amount: number): void {
  appendText(parent, name, toDecimalAmount(amount), { currencyID: CURRENCY_CODE });
}
