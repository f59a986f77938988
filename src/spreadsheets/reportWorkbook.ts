import type { Report } from '../database/queries/report.queries';
import { t } from '../i18n';
import { formatDayRange } from '../i18n/format';
import type { SharedFile } from '../platform/files';
import { toReportTables, type ReportRow, type ReportTable } from './reportTables';
import { createSheet, defineColumn, writeWorkbook, type Sheet } from './workbook';

function toSheet({ title, labelHeader, columns, rows }: ReportTable): Sheet {
  return createSheet(title, rows, [
    defineColumn(labelHeader, 'text', (row: ReportRow) => row.label),
    ...columns.map(({ header, type }, index) =>
      defineColumn(header, type, (row: ReportRow) => row.values[index]),
    ),
  ]);
}

export function writeReportWorkbook(report: Report): Promise<SharedFile> {
  const name = `${t('reports.document.title')} ${formatDayRange(report.range)}`;
  return writeWorkbook(name, toReportTables(report).map(toSheet));
}
