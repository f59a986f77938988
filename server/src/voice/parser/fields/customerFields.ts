import type { IntentFields } from '../../voice.dto.js';
import { extractCustomerName } from '../entities/customerNames.js';
import { extractPhoneNumber } from '../entities/phoneNumbers.js';
import type { Utterance } from '../text/utterance.js';
import { NEW_CUSTOMER_WORDS } from '../vocabulary/knownWords.js';

export function extractCustomerFields(utterance: Utterance): IntentFields<'new_customer'> {
  const phone = extractPhoneNumber(utterance);
  const customerName = extractCustomerName(utterance, {
    expectedCases: [],
    minScore: 1,
    commandWords: NEW_CUSTOMER_WORDS,
  });
  return { customerName, phone };
}
