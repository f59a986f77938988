import { t } from '../../i18n';
import { joinParts } from '../../i18n/format';
import { listIgnoredColumns, listMissingFields, type Mapping } from './mapping';
import type { RowNotice } from './rowReader';
import type { Table } from './table';

/** `Satır 7 · Telefon · “0532 11”`. */
export function formatNoticeLocation({ rowNumber, columnTitle, value }: RowNotice): string {
  return joinParts(t('spreadsheets.import.row', { rowNumber }), columnTitle, value && `“${value}”`);
}

/** Says why no row of the table can be imported, or returns null. */
export function formatMappingError(mapping: Mapping): string | null {
  if (mapping.rows.length === 0) return t('spreadsheets.import.noRows');
  const fieldNames = listMissingFields(mapping).map((field) => t(`spreadsheets.fields.${field}`));
  return fieldNames.length === 0
    ? null
    : t('spreadsheets.import.missingFields', { fieldNames: fieldNames.join(', ') });
}

/** Says which of the file's `tables` and columns hold values that are not imported, or returns null. */
export function formatIgnoredData(mapping: Mapping, tables: Table[]): string | null {
  const hasOtherSheets = tables.some(
    ({ name, rows }) => name !== mapping.tableName && rows.length > 0,
  );
  const titles = listIgnoredColumns(mapping)
    .map(({ title }) => title)
    .join(', ');
  const sentences = [
    hasOtherSheets && t('spreadsheets.import.otherSheets', { sheetName: mapping.tableName }),
    titles && t('spreadsheets.import.ignoredColumns', { titles }),
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
