import { getCashBalance, getReceivedAmount, getSignedAmount, type CashMove } from '@tezgah/domain';
import { t } from '../../i18n';
import { formatCashCategory, formatPaymentTitle } from '../../i18n/format';
import { createSheet, defineColumn, type Sheet } from '../workbook';
import type { ExportSource } from './exportSource';
import {
  defineAuthorColumn,
  defineCustomerReference,
  defineDateColumn,
  defineEntryColumns,
} from './sharedColumns';

function createCashMoveSheet(
  source: ExportSource,
  moves: (CashMove & { balance: number })[],
): Sheet {
  return createSheet(t('spreadsheets.sheets.cashMoves'), moves, [
    defineDateColumn(),
    defineColumn(t('spreadsheets.columns.kind'), 'text', (row) =>
      t(`spreadsheets.cashKinds.${row.kind}`),
    ),
    defineColumn(t('spreadsheets.columns.category'), 'text', (row) =>
      formatCashCategory(row.category),
    ),
    defineColumn(t('common.paymentMethod'), 'text', (row) => t(`common.payMethods.${row.method}`)),
    defineColumn(t('spreadsheets.columns.amount'), 'money', getSignedAmount),
    defineColumn(t('spreadsheets.fields.balance'), 'money', (row) => row.balance),
    ...defineEntryColumns(source),
  ]);
}

/** The returned function carries the running balance from each page to the next. */
export function createCashMoveSheetFactory(): (source: ExportSource) => Sheet {
  let balance = 0;
  return (source) => {
    const moves = source.records.cashMoves.map((move) => {
      balance += getSignedAmount(move);
      return { ...move, balance };
    });
    return createCashMoveSheet(source, moves);
  };
}

export function createCashBoxSheet({ records }: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.cashBoxes'), records.cashBoxes, [
    defineColumn(t('common.payMethods.cash'), 'money', (row) => row.cash),
    defineColumn(t('common.payMethods.card'), 'money', (row) => row.card),
    defineColumn(t('common.payMethods.transfer'), 'money', (row) => row.transfer),
    defineColumn(t('spreadsheets.columns.total'), 'money', getCashBalance),
  ]);
}

export function createPaymentSheet(source: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.payments'), source.records.payments, [
    defineDateColumn(),
    ...defineCustomerReference(source),
    defineColumn(t('spreadsheets.columns.kind'), 'text', (row) =>
      formatPaymentTitle({ ...row, isDeposit: false }),
    ),
    defineColumn(t('spreadsheets.columns.amount'), 'money', getReceivedAmount),
    defineColumn(t('spreadsheets.columns.voidedAt'), 'instant', (row) => row.voidedAt),
    defineColumn(t('spreadsheets.columns.document'), 'text', (row) =>
      source.formatDocument(row.workOrderId ?? row.saleId),
    ),
    defineColumn(t('common.note'), 'text', (row) => row.note),
    defineAuthorColumn(source),
    defineColumn(
      t('spreadsheets.columns.documentId'),
      'text',
      (row) => row.workOrderId ?? row.saleId,
    ),
  ]);
}

export function createDayCloseSheet(source: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.dayCloses'), source.records.dayCloses, [
    defineDateColumn(),
    defineColumn(t('spreadsheets.columns.expectedCash'), 'money', (row) => row.expectedCash),
    defineColumn(t('spreadsheets.columns.countedCash'), 'money', (row) => row.countedCash),
    defineColumn(t('common.note'), 'text', (row) => row.note),
    defineAuthorColumn(source),
  ]);
}

export function createCashCategorySheet({ records }: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.cashCategories'), records.cashCategories, [
    defineColumn(t('spreadsheets.columns.category'), 'text', (row) => formatCashCategory(row.name)),
    defineColumn(t('spreadsheets.columns.kind'), 'text', (row) =>
      t(`spreadsheets.cashKinds.${row.kind}`),
    ),
    defineColumn(t('spreadsheets.columns.deleted'), 'yesNo', (row) => row.deleted),
  ]);
}
