import type { Flag } from '@tezgah/domain';
import { t } from '../../i18n';
import { createSheet, defineColumn, type Sheet } from '../workbook';
import type { ExportSource } from './exportSource';
import { defineDateColumn } from './sharedColumns';

export function createBusinessSheet({ records }: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.businesses'), records.businesses, [
    defineColumn(t('spreadsheets.columns.businessName'), 'text', (row) => row.name),
    defineColumn(t('spreadsheets.fields.taxId'), 'text', (row) => row.taxId),
    defineColumn(t('spreadsheets.fields.taxOffice'), 'text', (row) => row.taxOffice),
    defineColumn(t('spreadsheets.fields.address'), 'text', (row) => row.address),
    defineColumn(t('spreadsheets.fields.district'), 'text', (row) => row.district),
    defineColumn(t('spreadsheets.fields.city'), 'text', (row) => row.city),
    defineColumn(t('spreadsheets.fields.phone'), 'text', (row) => row.phone),
    defineColumn(t('spreadsheets.columns.invoicePrefix'), 'text', (row) => row.invoicePrefix),
    defineColumn(t('spreadsheets.columns.expenseLimit'), 'money', (row) => row.expenseLimit),
    defineColumn(t('warranty.setting.title'), 'text', (row) =>
      t('warranty.setting.period', { monthCount: row.warrantyMonths }),
    ),
    defineColumn(t('documents.termsSetting.title'), 'text', (row) => row.receiptTerms),
    defineColumn(t('spreadsheets.columns.createdAt'), 'instant', (row) => row.createdAt),
  ]);
}

export function createMemberSheet({ records }: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.members'), records.members, [
    defineColumn(t('spreadsheets.fields.name'), 'text', (row) => row.name),
    defineColumn(t('spreadsheets.columns.role'), 'text', (row) =>
      t(`navigation.roles.${row.role}`),
    ),
    defineColumn(t('spreadsheets.columns.active'), 'yesNo', (row) => row.active),
  ]);
}

function formatFlaggedRecord(source: ExportSource, { refId }: Flag): string | null {
  const record = source.findRecord('customers', refId) ?? source.findRecord('stockItems', refId);
  return record?.name ?? source.formatDocument(refId);
}

export function createFlagSheet(source: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.flags'), source.records.flags, [
    defineDateColumn(),
    defineColumn(t('spreadsheets.columns.description'), 'text', (row) =>
      t(`flags.kinds.${row.kind}.label`),
    ),
    defineColumn(t('spreadsheets.columns.record'), 'text', (row) =>
      formatFlaggedRecord(source, row),
    ),
    defineColumn(t('spreadsheets.columns.resolvedAt'), 'instant', (row) => row.resolvedAt),
  ]);
}
