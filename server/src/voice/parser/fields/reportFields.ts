import type { IntentFields, ReportMetric } from '../../voice.dto.js';
import { extractCustomerName } from '../entities/customerNames.js';
import { getRemainingText } from '../entities/freeText.js';
import { extractPeriod } from '../entities/periods.js';
import type { Utterance } from '../text/utterance.js';
import { WORDS_AROUND_STOCK_ITEM } from '../vocabulary/reportCues.js';

export function extractReportFields(
  utterance: Utterance,
  metric: ReportMetric,
): IntentFields<'report_query'> {
  const fields = { metric, ...extractPeriod(utterance) };
  switch (metric) {
    case 'customer_balance':
      return {
        ...fields,
        customerName: extractCustomerName(utterance, {
          expectedCases: ['genitive', 'ablative'],
          minScore: 1,
        }),
      };
    case 'stock_level':
      return { ...fields, itemName: getRemainingText(utterance, WORDS_AROUND_STOCK_ITEM) };
    default:
      return fields;
  }
}
