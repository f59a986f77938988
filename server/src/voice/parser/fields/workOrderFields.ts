import type { DeviceType } from '@tezgah/domain';
import type { IntentFields } from '../../voice.dto.js';
import { chooseAmount, readAmount } from '../entities/amounts.js';
import { extractCustomerName } from '../entities/customerNames.js';
import { extractDueDate } from '../entities/dueDates.js';
import { getFault } from '../entities/faults.js';
import { extractPhoneNumber } from '../entities/phoneNumbers.js';
import type { DeviceName } from '../text/tokenize.js';
import type { Utterance } from '../text/utterance.js';
import { AMBIGUOUS_DEVICE_WORDS, DEVICE_PARTS, DEVICE_WORDS } from '../vocabulary/devices.js';
import { DEPOSIT_WORDS, ESTIMATE_CONTEXT, WORK_ORDER_COMMANDS } from '../vocabulary/workOrders.js';
import { extractAccessories } from './accessories.js';

/** A deposit is not the estimate. It stays in the fault text, where the technician sees it. */
function extractEstimate(utterance: Utterance): number | undefined {
  const prices = utterance.findAll(readAmount).filter(({ start, end }, index, amounts) => {
    const nextWord = utterance.isBoundary(end) ? undefined : utterance.matchAt(DEPOSIT_WORDS, end);
    const isLabelOfNext = nextWord && amounts[index + 1]?.start === nextWord.end;
    return !utterance.matchBefore(DEPOSIT_WORDS, start) && (!nextWord || isLabelOfNext);
  });
  const estimate = chooseAmount(utterance, prices);
  if (estimate) utterance.consumeSpan(utterance.expandSpan(estimate, ESTIMATE_CONTEXT));
  return estimate?.value;
}

function extractDeviceName(utterance: Utterance): DeviceName {
  const result: DeviceName = {};
  for (const start of utterance.tokens.keys()) {
    const deviceName = utterance.getToken(start)?.deviceName;
    if (!deviceName) continue;
    result.brand ??= deviceName.brand;
    result.model ??= deviceName.model;
    utterance.consumeSpan({ start, end: start + 1 });
  }
  return result;
}

/** The type is only what was said; the phone can infer one from the model. */
function extractDeviceType(utterance: Utterance, { model }: DeviceName): DeviceType | undefined {
  const ambiguousMatches = model
    ? []
    : utterance
        .findPhrases(AMBIGUOUS_DEVICE_WORDS)
        .filter(
          ({ end }) =>
            utterance.hasCase(end - 1, 'genitive') ||
            utterance.isBoundary(end) ||
            !utterance.matchAt(DEVICE_PARTS, end),
        );
  const match = utterance.findPhrases(DEVICE_WORDS)[0] ?? ambiguousMatches[0];
  if (match) utterance.consumeSpan(match);
  return match?.value;
}

/** The fault is free text, so it is whatever the other fields leave. */
export function extractWorkOrderFields(utterance: Utterance): IntentFields<'new_work_order'> {
  const phone = extractPhoneNumber(utterance);
  utterance.consumePhrases(WORK_ORDER_COMMANDS);
  const dueDate = extractDueDate(utterance);
  const estimate = extractEstimate(utterance);
  const accessories = extractAccessories(utterance);
  const deviceName = extractDeviceName(utterance);
  const deviceType = extractDeviceType(utterance, deviceName);
  const customerName = extractCustomerName(utterance, {
    expectedCases: ['genitive', 'ablative'],
    minScore: 2.5,
  });
  const fault = getFault(utterance);
  return { customerName, phone, deviceType, ...deviceName, fault, accessories, estimate, dueDate };
}
