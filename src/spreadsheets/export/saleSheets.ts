import type { InvoiceLine, Line } from '@tezgah/domain';
import { t } from '../../i18n';
import { createSheet, defineColumn, type Column, type Sheet } from '../workbook';
import type { ExportSource } from './exportSource';
import {
  defineAuthorColumn,
  defineCustomerReference,
  defineDateColumn,
  defineIdColumn,
} from './sharedColumns';

export function createSaleSheet(source: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.sales'), source.records.sales, [
    defineColumn(t('spreadsheets.columns.number'), 'text', (row) => row.number?.toString()),
    defineDateColumn(),
    ...defineCustomerReference(source),
    defineColumn(t('spreadsheets.columns.total'), 'money', (row) => row.total),
    defineColumn(t('spreadsheets.columns.paid'), 'money', (row) => row.paid),
    defineColumn(t('spreadsheets.columns.returned'), 'money', (row) => row.returnedTotal),
    defineColumn(t('common.paymentMethod'), 'text', (row) =>
      t(`common.payMethods.${row.payMethod}`),
    ),
    defineAuthorColumn(source),
    defineIdColumn(),
  ]);
}

export function createSaleReturnSheet(source: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.saleReturns'), source.records.saleReturns, [
    defineDateColumn(),
    defineColumn(t('spreadsheets.columns.document'), 'text', (row) =>
      source.formatDocument(row.saleId),
    ),
    defineColumn(t('spreadsheets.columns.returned'), 'money', (row) => row.total),
    defineColumn(t('common.paymentMethod'), 'text', (row) =>
      t(`common.payMethods.${source.findRecord('payments', row.refundId)?.method ?? 'account'}`),
    ),
    defineAuthorColumn(source),
    defineIdColumn(),
    defineColumn(t('spreadsheets.columns.documentId'), 'text', (row) => row.saleId),
  ]);
}

function defineLineColumns(): Column<InvoiceLine>[] {
  return [
    defineColumn(t('spreadsheets.columns.description'), 'text', (row) => row.description),
    defineColumn(t('spreadsheets.fields.qty'), 'quantity', (row) => row.qty),
    defineColumn(t('spreadsheets.columns.unitPrice'), 'money', (row) => row.unitPrice),
    defineColumn(t('spreadsheets.fields.priceIncludesVat'), 'yesNo', (row) => row.priceIncludesVat),
    defineColumn(t('spreadsheets.fields.vatRate'), 'number', (row) => row.vatRate),
    defineColumn(t('spreadsheets.columns.discount'), 'money', (row) => row.discount),
    defineColumn(t('spreadsheets.columns.net'), 'money', (row) => row.net),
    defineColumn(t('spreadsheets.columns.vat'), 'money', (row) => row.vat),
    defineColumn(t('spreadsheets.columns.total'), 'money', (row) => row.gross),
  ];
}

/** Removed lines have their own sheet, so that a sum of the first equals the documents' totals. */
export function createLineSheets(source: ExportSource): Sheet[] {
  const columns: Column<Line>[] = [
    defineColumn(t('spreadsheets.columns.document'), 'text', (row) =>
      source.formatDocument(row.refId),
    ),
    defineColumn(t('spreadsheets.columns.kind'), 'text', (row) =>
      t(`spreadsheets.lineKinds.${row.kind}`),
    ),
    ...defineLineColumns(),
    defineColumn(t('spreadsheets.columns.cost'), 'money', (row) => row.cost),
    defineColumn(t('spreadsheets.columns.postedAt'), 'instant', (row) => row.postedAt),
    defineColumn(t('spreadsheets.columns.documentId'), 'text', (row) => row.refId),
    defineColumn(t('spreadsheets.columns.stockItemId'), 'text', (row) => row.stockItemId),
  ];
  const activeLines = source.records.lines.filter(({ deleted }) => !deleted);
  const removedLines = source.records.lines.filter(({ deleted }) => deleted);
  return [
    createSheet(t('spreadsheets.sheets.lines'), activeLines, columns),
    createSheet(t('spreadsheets.sheets.removedLines'), removedLines, columns),
  ];
}

export function createInvoiceSheets(source: ExportSource): Sheet[] {
  const { invoices } = source.records;
  const lines = invoices.flatMap((invoice) => invoice.lines.map((line) => ({ ...line, invoice })));
  return [
    createSheet(t('spreadsheets.sheets.invoices'), invoices, [
      defineColumn(t('spreadsheets.columns.number'), 'text', (row) => row.number),
      defineColumn(
        t('spreadsheets.columns.date'),
        'instant',
        (row) => row.issuedAt ?? row.createdAt,
      ),
      defineColumn(
        t('spreadsheets.columns.kind'),
        'text',
        (row) => row.kind && t(`invoices.kinds.${row.kind}`),
      ),
      defineColumn(t('spreadsheets.columns.status'), 'text', (row) =>
        t(`invoices.statuses.${row.status}`),
      ),
      defineColumn(t('customers.customer'), 'text', (row) => row.customerSnapshot.name),
      defineColumn(t('spreadsheets.fields.taxId'), 'text', (row) => row.customerSnapshot.taxId),
      defineColumn(
        t('spreadsheets.fields.taxOffice'),
        'text',
        (row) => row.customerSnapshot.taxOffice,
      ),
      defineColumn(t('spreadsheets.fields.address'), 'text', (row) => row.customerSnapshot.address),
      defineColumn(
        t('spreadsheets.fields.district'),
        'text',
        (row) => row.customerSnapshot.district,
      ),
      defineColumn(t('spreadsheets.fields.city'), 'text', (row) => row.customerSnapshot.city),
      defineColumn(t('spreadsheets.columns.net'), 'money', (row) => row.subtotal),
      defineColumn(t('spreadsheets.columns.vat'), 'money', (row) => row.vatTotal),
      defineColumn(t('spreadsheets.columns.total'), 'money', (row) => row.total),
      defineColumn(t('spreadsheets.columns.document'), 'text', (row) =>
        source.formatDocument(row.refId),
      ),
      defineColumn(t('spreadsheets.columns.ettn'), 'text', (row) => row.uuid),
      defineColumn(t('spreadsheets.columns.error'), 'text', (row) => row.error),
      defineColumn(t('spreadsheets.columns.deleted'), 'yesNo', (row) => row.deleted),
      defineIdColumn(),
    ]),
    createSheet(t('spreadsheets.sheets.invoiceLines'), lines, [
      defineColumn(t('spreadsheets.columns.number'), 'text', (row) => row.invoice.number),
      ...defineLineColumns(),
      defineColumn(t('spreadsheets.columns.documentId'), 'text', (row) => row.invoice.id),
    ]),
  ];
}
