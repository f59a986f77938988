import { foldText, splitWords } from '@tezgah/domain';
import type { VoiceCommand } from '../../../database/queries/voiceCommand.queries';
import { compareWords, SIMILARITY } from '../../../database/search/spokenWords';
import { formatDeviceType } from '../../../i18n/format';
import { VALUE_WORDS, type ValueKind } from './valueWords';

interface TranscriptSegment {
  text: string;
  isUnderstood: boolean;
}

interface UnderstoodValues {
  texts: (string | undefined)[];
  /** The parsed value of each kind, if the command has one. */
  valueByKind: Partial<Record<ValueKind, unknown>>;
}

const VALUE_KINDS: ValueKind[] = ['number', 'date', 'payment', 'metric'];

/** A number with separators, a word, a suffix with its apostrophe, or any other character. */
const TOKEN_PATTERN = /\d+(?:[.,]\d+)+|['’]?[\p{L}\p{N}]+|[\s\S]/gu;

function getUnderstoodValues({ intent, fields }: VoiceCommand): UnderstoodValues {
  switch (intent) {
    case 'new_work_order': {
      const { customerName, deviceType = '', brand, model, fault, accessories } = fields;
      return {
        texts: [customerName, formatDeviceType(deviceType), brand, model, fault, accessories],
        valueByKind: { number: fields.estimate ?? fields.phone, date: fields.dueDate },
      };
    }
    case 'new_customer':
      return { texts: [fields.customerName], valueByKind: { number: fields.phone } };
    case 'new_sale':
      return {
        texts: [fields.customerName, ...(fields.items ?? []).map(({ name }) => name)],
        valueByKind: { number: fields.items, payment: fields.payMethod },
      };
    case 'cash_entry':
      return {
        texts: [fields.customerName, fields.note],
        valueByKind: { number: fields.amount, payment: fields.method },
      };
    case 'report_query':
      return {
        texts: [fields.customerName, fields.itemName],
        valueByKind: { metric: fields.metric, date: fields.startDate },
      };
    default:
      return { texts: [], valueByKind: {} };
  }
}

/** Splits the transcript into runs of words that did or did not become one of the fields. */
export function toTranscriptSegments(command: VoiceCommand): TranscriptSegment[] {
  const { texts, valueByKind } = getUnderstoodValues(command);
  const kinds = VALUE_KINDS.filter((kind) => valueByKind[kind] !== undefined);
  const understoodWords = [
    ...splitWords(texts.join(' ')),
    ...kinds.flatMap((kind) => VALUE_WORDS[command.language][kind]),
  ];

  function isUnderstoodWord(word: string): boolean {
    if (kinds.includes('number') && /^\d/.test(word)) return true;
    return understoodWords.some((other) => compareWords(word, other) >= SIMILARITY.inflected);
  }

  const segments: TranscriptSegment[] = [];
  for (const text of command.transcript.match(TOKEN_PATTERN) ?? []) {
    const lastSegment = segments.at(-1);
    const isUnderstood = isUnderstoodWord(foldText(text));
    if (lastSegment && (text === ' ' || lastSegment.isUnderstood === isUnderstood)) {
      lastSegment.text += text;
    } else {
      segments.push({ text, isUnderstood });
    }
  }
  return segments;
}
