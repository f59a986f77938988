import type { CashMove, Instant, LedgerEntry, StockMove } from '@tezgah/domain';
import { t } from '../../i18n';
import { defineColumn, type Column } from '../workbook';
import type { ExportSource } from './exportSource';

export function defineIdColumn(): Column<{ id: string }> {
  return defineColumn(t('spreadsheets.columns.id'), 'text', (row) => row.id);
}

export function defineDateColumn(): Column<{ at: Instant }> {
  return defineColumn(t('spreadsheets.columns.date'), 'instant', (row) => row.at);
}

export function defineAuthorColumn(source: ExportSource): Column<{ memberId: string }> {
  return defineColumn(
    t('spreadsheets.columns.author'),
    'text',
    (row) => source.findRecord('members', row.memberId)?.name,
  );
}

/** The phone number tells customers of the same name apart. */
export function defineCustomerReference(
  source: ExportSource,
): Column<{ customerId: string | null }>[] {
  return [
    defineColumn(
      t('customers.customer'),
      'text',
      (row) => source.findRecord('customers', row.customerId)?.name,
    ),
    defineColumn(
      t('spreadsheets.fields.phone'),
      'text',
      (row) => source.findRecord('customers', row.customerId)?.phone,
    ),
  ];
}

/** The last columns of an append-only entry. */
export function defineEntryColumns(
  source: ExportSource,
): Column<CashMove | LedgerEntry | StockMove>[] {
  return [
    defineColumn(t('spreadsheets.columns.document'), 'text', (row) =>
      source.formatDocument(row.refId),
    ),
    defineColumn(t('common.note'), 'text', (row) => row.note),
    defineAuthorColumn(source),
    defineIdColumn(),
    defineColumn(t('spreadsheets.columns.reversalOfId'), 'text', (row) => row.reversalOfId),
  ];
}
