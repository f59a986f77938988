import { toShopDay } from '@tezgah/domain';
import type { ParsedCommandDto, TextRequestDto } from '../voice.dto.js';
import { INTENT_RULES } from './classification/intentRules.js';
import { METRIC_RULES } from './classification/metricRules.js';
import { applyRules } from './classification/rules.js';
import { detectSignals } from './classification/signals.js';
import { mergeDeviceNames } from './entities/deviceNames.js';
import { extractCashEntryFields } from './fields/cashEntryFields.js';
import { extractCustomerFields } from './fields/customerFields.js';
import { extractReportFields } from './fields/reportFields.js';
import { extractSaleFields } from './fields/saleFields.js';
import { extractWorkOrderFields } from './fields/workOrderFields.js';
import { removeInterruptions } from './text/interruptions.js';
import { tokenizeText } from './text/tokenize.js';
import { Utterance } from './text/utterance.js';

/** More than a minute of speech holds. It bounds the time that one request can take. */
const MAX_WORD_COUNT = 250;

function parseInLanguage({
  text: transcript,
  language,
  recordedAt,
}: TextRequestDto): ParsedCommandDto {
  const tokens = tokenizeText(transcript, language);
  if (tokens.length > MAX_WORD_COUNT) return { transcript, intent: 'unknown', fields: {} };

  const rawUtterance = new Utterance(tokens, language, toShopDay(recordedAt));
  const utterance = mergeDeviceNames(removeInterruptions(rawUtterance));
  const signals = detectSignals(utterance);
  const metric = applyRules(METRIC_RULES, signals);
  if (metric) signals.add('metric');
  const intent = applyRules(INTENT_RULES, signals);

  if (intent === 'report_query' && metric) {
    return { transcript, intent, fields: extractReportFields(utterance, metric) };
  }
  switch (intent) {
    case 'new_work_order':
      return { transcript, intent, fields: extractWorkOrderFields(utterance) };
    case 'new_customer':
      return { transcript, intent, fields: extractCustomerFields(utterance) };
    case 'new_sale':
      return { transcript, intent, fields: extractSaleFields(utterance) };
    case 'cash_entry':
      return { transcript, intent, fields: extractCashEntryFields(utterance, signals) };
    default:
      return { transcript, intent: 'unknown', fields: {} };
  }
}

/** Finds the intent of a command and the fields that were said. docs/assistant.md has the stages. */
export function parseCommand(request: TextRequestDto): ParsedCommandDto {
  const command = parseInLanguage(request);
  // Staff of a Turkish shop type Turkish even on a phone that is set to English.
  const canBeTurkish = command.intent === 'unknown' && request.language !== 'tr';
  return canBeTurkish ? parseInLanguage({ ...request, language: 'tr' }) : command;
}
