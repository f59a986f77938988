import type { Customer, LedgerEntry } from '@tezgah/domain';
import { t } from '../../i18n';
import { formatDeviceType, formatLedgerEntry } from '../../i18n/format';
import { defineCustomerColumns } from '../importableColumns';
import { createSheet, defineColumn, type Column, type Sheet } from '../workbook';
import type { ExportSource } from './exportSource';
import {
  defineCustomerReference,
  defineDateColumn,
  defineEntryColumns,
  defineIdColumn,
} from './sharedColumns';

/** Deleted customers have their own sheet, so that importing the first does not restore them. */
export function createCustomerSheets({ records: { customers } }: ExportSource): Sheet[] {
  const columns: Column<Customer>[] = [
    ...defineCustomerColumns(),
    defineColumn(t('spreadsheets.columns.createdAt'), 'instant', (row) => row.createdAt),
    defineIdColumn(),
  ];
  const activeCustomers = customers.filter(({ deleted }) => !deleted);
  const deletedCustomers = customers.filter(({ deleted }) => deleted);
  return [
    createSheet(t('spreadsheets.sheets.customers'), activeCustomers, columns),
    createSheet(t('spreadsheets.sheets.deletedCustomers'), deletedCustomers, columns),
  ];
}

export function createDeviceSheet(source: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.devices'), source.records.devices, [
    ...defineCustomerReference(source),
    defineColumn(t('devices.form.type'), 'text', (row) => formatDeviceType(row.type)),
    defineColumn(t('devices.form.brand'), 'text', (row) => row.brand),
    defineColumn(t('devices.form.model'), 'text', (row) => row.model),
    defineColumn(t('devices.form.serial'), 'text', (row) => row.serial),
    defineColumn(t('common.note'), 'text', (row) => row.note),
    defineColumn(t('spreadsheets.columns.deleted'), 'yesNo', (row) => row.deleted),
    defineIdColumn(),
  ]);
}

/** The document has its own column, so the title has no number. */
function formatEntryTitle(source: ExportSource, entry: LedgerEntry): string {
  const payment = source.findRecord('payments', entry.refId) ?? null;
  return formatLedgerEntry({ ...entry, payment, documentNumber: null, isDeposit: false });
}

export function createLedgerSheet(source: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.ledgerEntries'), source.records.ledgerEntries, [
    defineDateColumn(),
    ...defineCustomerReference(source),
    defineColumn(t('spreadsheets.columns.description'), 'text', (row) =>
      formatEntryTitle(source, row),
    ),
    defineColumn(t('spreadsheets.columns.amount'), 'money', (row) => row.amount),
    ...defineEntryColumns(source),
  ]);
}
