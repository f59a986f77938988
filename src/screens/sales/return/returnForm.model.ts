import {
  calculateReturnAmounts,
  getAmountDue,
  getBalanceWithoutDeposits,
  getReturnedQuantity,
  PAYMENT_METHODS,
  sumBy,
  type AccountBalance,
  type Line,
  type MutationDraft,
} from '@tezgah/domain';
import { z } from 'zod';
import { allowEmpty, quantitySchema } from '../../../components/forms/schemas';
import type { SaleDetail } from '../../../database/queries/sale.queries';
import { t } from '../../../i18n';
import { formatQuantity } from '../../../i18n/format';
import { createId } from '../../../platform/createId';

const REFUND_METHODS = [...PAYMENT_METHODS, 'account'] as const;
type RefundMethod = (typeof REFUND_METHODS)[number];

export interface ReturnFormValues {
  qtyByLineId: Record<string, string>;
  method: RefundMethod;
}

interface ReturnFormOutput {
  qtyByLineId: Record<string, number>;
  method: RefundMethod;
}

export interface ReturnableLine extends Line {
  returnedQty: number;
  returnableQty: number;
}

/** Lists the lines of `sale` that have not been returned in full. */
export function listReturnableLines(sale: SaleDetail): ReturnableLine[] {
  const returnLines = sale.returns.flatMap(({ lines }) => lines);
  return sale.lines.flatMap((line) => {
    const returnedQty = getReturnedQuantity(line.id, returnLines);
    const returnableQty = line.qty - returnedQty;
    return returnableQty > 0 ? [{ ...line, returnedQty, returnableQty }] : [];
  });
}

export function hasReturnableLine(sale: SaleDetail): boolean {
  return listReturnableLines(sale).length > 0;
}

function createQuantitySchema({ returnableQty }: ReturnableLine): z.ZodType<number, string> {
  return allowEmpty(quantitySchema)
    .transform((qty) => qty ?? 0)
    .refine((qty) => qty <= returnableQty, {
      error: t('sales.return.tooMany', { quantity: formatQuantity(returnableQty) }),
    });
}

export function createReturnFormSchema(
  lines: ReturnableLine[],
): z.ZodType<ReturnFormOutput, ReturnFormValues> {
  const schemaByLineId = Object.fromEntries(
    lines.map((line) => [line.id, createQuantitySchema(line)]),
  );
  return z.object({
    qtyByLineId: z
      .object(schemaByLineId)
      .refine((qtyByLineId) => Object.values(qtyByLineId).some((qty) => qty > 0), {
        error: t('sales.return.nothingChosen'),
        path: lines.slice(0, 1).map(({ id }) => id),
      }),
    method: z.enum(REFUND_METHODS),
  });
}

/** Returns the input texts that return everything that is left of `lines`. */
export function toFullQuantities(lines: ReturnableLine[]): ReturnFormValues['qtyByLineId'] {
  return Object.fromEntries(lines.map((line) => [line.id, formatQuantity(line.returnableQty)]));
}

/** Money that the customer still owes is not offered back; any other goes the way it came. */
function getDefaultRefundMethod(sale: SaleDetail, account: AccountBalance | null): RefundMethod {
  if (account && getBalanceWithoutDeposits(account) > 0 && getAmountDue(sale) > 0) return 'account';
  const payment = sale.payments.find(({ kind, voidedAt }) => kind === 'payment' && !voidedAt);
  return payment?.method ?? 'cash';
}

/** A sale with one line left starts with that line chosen. */
export function toReturnFormValues(
  sale: SaleDetail,
  account: AccountBalance | null,
): ReturnFormValues {
  const lines = listReturnableLines(sale);
  return {
    qtyByLineId:
      lines.length === 1
        ? toFullQuantities(lines)
        : Object.fromEntries(lines.map(({ id }) => [id, ''])),
    method: getDefaultRefundMethod(sale, account),
  };
}

function getRefundAmount(line: ReturnableLine, qty: number): number {
  return calculateReturnAmounts(line, line.returnedQty, qty).gross;
}

/** Returns the value of the typed quantities. An invalid quantity counts as none. */
export function previewReturnTotal(
  lines: ReturnableLine[],
  qtyByLineId: ReturnFormValues['qtyByLineId'],
): number {
  return sumBy(lines, (line) =>
    getRefundAmount(line, createQuantitySchema(line).safeParse(qtyByLineId[line.id]).data ?? 0),
  );
}

export function toReturnDraft(
  sale: SaleDetail,
  { qtyByLineId, method }: ReturnFormOutput,
): MutationDraft {
  const choices = listReturnableLines(sale)
    .map((line) => ({ line, qty: qtyByLineId[line.id] ?? 0 }))
    .filter(({ qty }) => qty > 0);
  const amount = sumBy(choices, ({ line, qty }) => getRefundAmount(line, qty));
  return {
    name: 'createSaleReturn',
    input: {
      id: createId(),
      saleId: sale.id,
      lines: choices.map(({ line, qty }) => ({ saleLineId: line.id, qty })),
      refund: method === 'account' || amount === 0 ? null : { id: createId(), method, amount },
    },
  };
}
