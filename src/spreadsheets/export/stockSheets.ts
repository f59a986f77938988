import type { StockItem } from '@tezgah/domain';
import { t } from '../../i18n';
import { defineStockItemColumns } from '../importableColumns';
import { createSheet, defineColumn, type Column, type Sheet } from '../workbook';
import type { ExportSource } from './exportSource';
import { defineDateColumn, defineEntryColumns, defineIdColumn } from './sharedColumns';

/** Deleted items have their own sheet, so that importing the first does not restore them. */
export function createStockItemSheets({ records: { stockItems } }: ExportSource): Sheet[] {
  const columns: Column<StockItem>[] = [...defineStockItemColumns(), defineIdColumn()];
  const activeItems = stockItems.filter(({ deleted }) => !deleted);
  const deletedItems = stockItems.filter(({ deleted }) => deleted);
  return [
    createSheet(t('spreadsheets.sheets.stockItems'), activeItems, columns),
    createSheet(t('spreadsheets.sheets.deletedStockItems'), deletedItems, columns),
  ];
}

export function createStockMoveSheet(source: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.stockMoves'), source.records.stockMoves, [
    defineDateColumn(),
    defineColumn(
      t('spreadsheets.fields.itemName'),
      'text',
      (row) => source.findRecord('stockItems', row.stockItemId)?.name,
    ),
    defineColumn(t('spreadsheets.columns.kind'), 'text', (row) =>
      t(`spreadsheets.stockMoveReasons.${row.reason}`),
    ),
    defineColumn(t('spreadsheets.fields.qty'), 'quantity', (row) => row.delta),
    ...defineEntryColumns(source),
    defineColumn(t('spreadsheets.columns.stockItemId'), 'text', (row) => row.stockItemId),
  ]);
}
