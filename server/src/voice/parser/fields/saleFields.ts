import type { IntentFields } from '../../voice.dto.js';
import { readAmount } from '../entities/amounts.js';
import { extractCustomerName } from '../entities/customerNames.js';
import { extractPhoneNumber } from '../entities/phoneNumbers.js';
import type { Utterance } from '../text/utterance.js';
import { CUES } from '../vocabulary/cues.js';
import { ON_ACCOUNT_WORDS } from '../vocabulary/payments.js';
import { PRICE_CONTEXT, SALE_VERBS } from '../vocabulary/sales.js';
import { extractPaymentMethod } from './paymentMethod.js';
import { getSaleItems } from './saleItems.js';

/** Prices come from the stock list, so a spoken one is only kept out of the items. */
function consumePrices(utterance: Utterance): void {
  for (const amount of utterance.findAll(readAmount)) {
    const isPrice =
      amount.hasCurrency ||
      utterance.isBoundary(amount.end) ||
      utterance.hasCase(amount.end - 1, 'dative');
    if (isPrice) utterance.consumeSpan(utterance.expandSpan(amount, PRICE_CONTEXT));
  }
}

export function extractSaleFields(utterance: Utterance): IntentFields<'new_sale'> {
  extractPhoneNumber(utterance);
  const isBuyerTheSubject = utterance.hasPhrase(CUES.customerBuys);
  const customerName = extractCustomerName(utterance, {
    expectedCases: isBuyerTheSubject ? [] : ['dative', 'genitive'],
  });
  const paymentMethod = extractPaymentMethod(utterance);
  const isOnAccount = utterance.consumePhrases(ON_ACCOUNT_WORDS).length > 0;
  utterance.consumePhrases(SALE_VERBS);
  consumePrices(utterance);
  const items = getSaleItems(utterance);
  return {
    customerName,
    items: items.length > 0 ? items : undefined,
    payMethod: paymentMethod ?? (isOnAccount ? 'account' : undefined),
  };
}
