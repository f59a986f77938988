import type { Html } from '@tezgah/domain';
import type { Report } from '../database/queries/report.queries';
import { t } from '../i18n';
import {
  formatAmount,
  formatCount,
  formatDay,
  formatDayRange,
  formatQuantity,
} from '../i18n/format';
import type { PrintableDocument } from '../platform/printer';
import { toReportTables, type ReportRow, type ReportTable } from '../spreadsheets/reportTables';
import { createA4Document } from './a4Document';
import type { DocumentContext } from './documentContext';
import { renderFooter, renderSection, renderTable, type TableColumn } from './parts';

const FORMATTER_BY_TYPE = { money: formatAmount, quantity: formatQuantity, number: formatCount };

function renderReportTable({ title, labelHeader, columns, rows }: ReportTable): Html {
  const valueColumns = columns.map(({ header, type }, index): TableColumn<ReportRow> => ({
    header,
    kind: 'number',
    renderCell: ({ values }) =>
      values[index] !== undefined && FORMATTER_BY_TYPE[type](values[index]),
  }));
  const labelColumn: TableColumn<ReportRow> = {
    header: labelHeader,
    kind: 'text',
    renderCell: ({ label }) => label,
  };
  return renderSection(title, renderTable([labelColumn, ...valueColumns], rows));
}

export function createReportDocument(
  report: Report,
  { business, today }: DocumentContext,
): PrintableDocument {
  const rangeText = formatDayRange(report.range);
  return createA4Document({
    business,
    title: t('reports.document.title'),
    reference: rangeText,
    facts: [
      { label: t('reports.range.title'), value: rangeText },
      { label: t('documents.date'), value: formatDay(today) },
      { label: t('reports.figures.netProfit'), value: formatAmount(report.netProfit) },
    ],
    content: [
      toReportTables(report).map(renderReportTable),
      renderFooter(`${t('reports.document.notice')} ${t('reports.otherIncomeNote')}`),
    ],
  });
}
