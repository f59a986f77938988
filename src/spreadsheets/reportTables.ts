import type { Report } from '../database/queries/report.queries';
import { t } from '../i18n';
import { formatCashCategory, formatDayRange, formatInterval, formatPercent } from '../i18n/format';

const PROFIT_FIGURES = ['turnover', 'cost', 'grossProfit', 'expenses', 'netProfit'] as const;
const OTHER_FIGURES = ['otherIncome', 'collections', 'vat'] as const;

export interface ReportRow {
  label: string;
  /** One for each of the table's `columns`; a missing value is an empty cell. */
  values: number[];
}

/** One part of a report, which becomes a sheet of the workbook and a table of the PDF. */
export interface ReportTable {
  title: string;
  labelHeader: string;
  columns: { header: string; type: 'money' | 'quantity' | 'number' }[];
  rows: ReportRow[];
}

function toSummaryTable(report: Report): ReportTable {
  const periods = report.comparison ? [report, report.comparison] : [report];
  return {
    title: t('reports.sections.summary'),
    labelHeader: t('reports.columns.figure'),
    columns: periods.map(({ range }) => ({ header: formatDayRange(range), type: 'money' })),
    rows: [
      ...PROFIT_FIGURES.map((figure) => ({
        label: t(`reports.figures.${figure}`),
        values: periods.map((period) => period[figure]),
      })),
      ...OTHER_FIGURES.map((figure) => ({
        label: t(`reports.figures.${figure}`),
        values: [report[figure]],
      })),
    ],
  };
}

function toAccountingTables(report: Report): ReportTable[] {
  const amountColumn = { header: t('reports.columns.amount'), type: 'money' } as const;
  return [
    {
      title: t('reports.sections.vat'),
      labelHeader: t('common.vatRate'),
      columns: [
        { header: t('reports.columns.taxBase'), type: 'money' },
        { header: t('reports.columns.vat'), type: 'money' },
      ],
      rows: report.vatTotals.map(({ vatRate, net, vat }) => ({
        label: formatPercent(vatRate),
        values: [net, vat],
      })),
    },
    {
      title: t('reports.sections.collections'),
      labelHeader: t('common.paymentMethod'),
      columns: [amountColumn],
      rows: report.collectionTotals.map(({ method, amount }) => ({
        label: t(`common.payMethods.${method}`),
        values: [amount],
      })),
    },
    {
      title: t('reports.sections.expenses'),
      labelHeader: t('reports.columns.category'),
      columns: [amountColumn],
      rows: report.expenseTotals.map(({ category, amount }) => ({
        label: formatCashCategory(category),
        values: [amount],
      })),
    },
  ];
}

function toActivityTables(report: Report): ReportTable[] {
  const turnoverColumn = { header: t('reports.figures.turnover'), type: 'money' } as const;
  const { unit, points } = report.series;
  return [
    {
      title: t('reports.sections.topItems'),
      labelHeader: t('reports.columns.item'),
      columns: [{ header: t('reports.columns.quantity'), type: 'quantity' }, turnoverColumn],
      rows: report.topItems.map(({ name, qty, turnover }) => ({
        label: name,
        values: [qty, turnover],
      })),
    },
    {
      title: t('reports.sections.technicians'),
      labelHeader: t('reports.columns.technician'),
      columns: [{ header: t('reports.columns.deliveries'), type: 'number' }, turnoverColumn],
      rows: report.technicianTotals.map(({ name, orderCount, turnover }) => ({
        label: name ?? t('reports.unassigned'),
        values: [orderCount, turnover],
      })),
    },
    {
      title: t('reports.sections.statuses'),
      labelHeader: t('reports.columns.status'),
      columns: [{ header: t('reports.columns.orders'), type: 'number' }],
      rows: report.statusCounts.map(({ status, orderCount }) => ({
        label: t(`workOrders.statuses.${status}`),
        values: [orderCount],
      })),
    },
    {
      title: t('reports.sections.series'),
      labelHeader: t(`reports.intervalUnits.${unit}`),
      columns: [turnoverColumn],
      rows: points
        .filter(({ turnover }) => turnover !== 0)
        .map(({ start, turnover }) => ({ label: formatInterval(start, unit), values: [turnover] })),
    },
  ];
}

/** Returns the tables of `report` that have rows. */
export function toReportTables(report: Report): ReportTable[] {
  const tables = [
    toSummaryTable(report),
    ...toAccountingTables(report),
    ...toActivityTables(report),
  ];
  return tables.filter(({ rows }) => rows.length > 0);
}
