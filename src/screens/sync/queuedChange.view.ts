import { isErrorCode, PAYMENT_METHODS, WORK_ORDER_STATUSES, type ShopDay } from '@tezgah/domain';
import { z } from 'zod';
import type { QueuedChange } from '../../database/queries/queuedChange.queries';
import { t } from '../../i18n';
import {
  formatAmount,
  formatCashCategory,
  formatDay,
  formatDocumentNumber,
  formatError,
  formatPhone,
  formatQuantity,
  formatRelativeDateTime,
  joinParts,
} from '../../i18n/format';

const text = z.string().min(1);
const amount = z.number().transform((kurus) => formatAmount(kurus));
const quantity = z.number().transform((thousandths) => formatQuantity(thousandths));
const method = z.enum(PAYMENT_METHODS).transform((name) => t(`common.payMethods.${name}`));
const payment = z
  .object({ amount, method })
  .transform((texts) => joinParts(texts.amount, texts.method));
const line = z
  .object({ qty: quantity, description: text })
  .transform((texts) => `${texts.qty} × ${texts.description}`);

/** The input fields that a person would recognise, each with the schema that words its value. */
const FORMAT_BY_FIELD = {
  name: text,
  phone: text.transform((phone) => formatPhone(phone)),
  email: text,
  address: text,
  brand: text,
  model: text,
  serial: text,
  barcode: text,
  fault: text,
  accessories: text,
  estimate: amount,
  dueDate: text.transform((day) => formatDay(day)),
  status: z.enum(WORK_ORDER_STATUSES).transform((status) => t(`workOrders.statuses.${status}`)),
  description: text,
  lines: z.array(line).transform((texts) => texts.join('\n')),
  qty: quantity,
  delta: quantity,
  unitPrice: amount,
  sellPrice: amount,
  category: text.transform((name) => formatCashCategory(name)),
  amount,
  method,
  payments: z.array(payment).transform((texts) => texts.join('\n')),
  refund: payment,
  expectedTotal: amount,
  countedCash: amount,
  text,
  note: text,
};

const FIELDS = Object.keys(FORMAT_BY_FIELD) as (keyof typeof FORMAT_BY_FIELD)[];

interface QueuedChangeView {
  title: string;
  metadata: string;
  enteredValues: { label: string; value: string }[];
  /** Why the server rejected the change; null while it is pending. */
  reason: string | null;
}

export function toQueuedChangeView(change: QueuedChange, today: ShopDay): QueuedChangeView {
  const { mutation, errorCode, subjectName, documentNumber } = change;
  const input: Record<string, unknown> = mutation.input;
  return {
    title: t(`sync.mutations.${mutation.name}`),
    metadata: joinParts(
      documentNumber ? formatDocumentNumber(documentNumber) : null,
      subjectName,
      formatRelativeDateTime(mutation.occurredAt, today),
    ),
    enteredValues: FIELDS.flatMap((field) => {
      const value = FORMAT_BY_FIELD[field].safeParse(input[field]).data;
      return value ? [{ label: t(`sync.fields.${field}`), value }] : [];
    }),
    reason: errorCode && formatError(isErrorCode(errorCode) ? errorCode : 'unexpected'),
  };
}
