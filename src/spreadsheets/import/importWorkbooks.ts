import { t } from '../../i18n';
import type { SharedFile } from '../../platform/files';
import { defineCustomerColumns, defineStockItemColumns } from '../importableColumns';
import { createSheet, defineColumn, writeWorkbook } from '../workbook';
import type { ImportKind } from './headers';
import type { RowNotice } from './rowReader';

/** The template has no example row, which a user could import by mistake. */
export function writeTemplate(kind: ImportKind): Promise<SharedFile> {
  const sheet =
    kind === 'customers'
      ? createSheet(t('spreadsheets.sheets.customers'), [], defineCustomerColumns())
      : createSheet(t('spreadsheets.sheets.stockItems'), [], defineStockItemColumns());
  return writeWorkbook(t(`spreadsheets.import.kinds.${kind}.templateName`), [sheet]);
}

export function writeNoticeList(title: string, notices: RowNotice[]): Promise<SharedFile> {
  return writeWorkbook(title, [
    createSheet(title, notices, [
      defineColumn(t('spreadsheets.columns.row'), 'number', (notice) => notice.rowNumber),
      defineColumn(t('spreadsheets.columns.column'), 'text', (notice) => notice.columnTitle),
      defineColumn(t('spreadsheets.columns.value'), 'text', (notice) => notice.value),
      defineColumn(t('spreadsheets.columns.description'), 'text', (notice) => notice.message),
    ]),
  ]);
}
