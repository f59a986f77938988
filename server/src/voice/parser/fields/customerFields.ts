import type { IntentFields } from '../../voice.dto.js';
import { findCustomerName } from '../entities/customerNames.js';
import { extractPhoneNumber } from '../entities/phoneNumbers.js';
import type { Utterance } from '../text/utterance.js';
import { NEW_CUSTOMER_WORDS } from '../vocabulary/knownWords.js';
import { PHRASES_AFTER_OBJECT_NAME } from '../vocabulary/people.js';

const NAME_OPTIONS = { minScore: 1, commandWords: NEW_CUSTOMER_WORDS };

function getCustomerName(utterance: Utterance): string | undefined {
  const name = findCustomerName(utterance, { ...NAME_OPTIONS, expectedCases: [] });
  if (!name || !utterance.matchAt(PHRASES_AFTER_OBJECT_NAME, name.end)) return name?.value;
  return findCustomerName(utterance, { ...NAME_OPTIONS, expectedCases: ['accusative'] })?.value;
}

export function extractCustomerFields(utterance: Utterance): IntentFields<'new_customer'> {
  const phone = extractPhoneNumber(utterance);
  return { customerName: getCustomerName(utterance), phone };
}
