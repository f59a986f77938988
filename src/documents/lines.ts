import {
  html,
  sumByVatRate,
  sumGrossBeforeDiscount,
  sumLineAmounts,
  type Html,
  type Line,
  type LineAmounts,
  type LinePricing,
} from '@tezgah/domain';
import { t } from '../i18n';
import { formatAmount, formatPercent, formatQuantity } from '../i18n/format';
import { renderTable, type TotalRow } from './parts';

/** A line without its cost. */
export type PrintedLine = Pick<Line, 'description'> & LinePricing & LineAmounts;

function renderUnitPrice({ unitPrice, priceIncludesVat, vatRate }: PrintedLine): Html {
  const isVatAdded = !priceIncludesVat && vatRate > 0;
  const suffix = isVatAdded && html`<span class="muted"> ${t('documents.lines.plusVat')}</span>`;
  return html`${formatAmount(unitPrice)}${suffix}`;
}

/** Each amount is gross and before the discount, which `toLineTotals` shows once. */
export function renderLinesTable(lines: readonly PrintedLine[]): Html {
  return renderTable<PrintedLine>(
    [
      { header: '#', kind: 'compact', renderCell: (_line, index) => index + 1 },
      { header: t('lines.form.description'), kind: 'text', renderCell: (line) => line.description },
      {
        header: t('lines.form.qty'),
        kind: 'number',
        renderCell: (line) => formatQuantity(line.qty),
      },
      { header: t('lines.form.unitPrice'), kind: 'number', renderCell: renderUnitPrice },
      {
        header: t('documents.lines.vatRate'),
        kind: 'number',
        renderCell: (line) => formatPercent(line.vatRate),
      },
      {
        header: t('documents.lines.gross'),
        kind: 'number',
        renderCell: (line) => formatAmount(sumGrossBeforeDiscount([line])),
      },
    ],
    lines,
  );
}

/** Returns the discount if there is one, the net amount, the VAT by rate and the total. */
export function toLineTotals(lines: readonly PrintedLine[]): TotalRow[] {
  const { discount, net, gross } = sumLineAmounts(lines);
  const discountRows: TotalRow[] = [
    { label: t('lines.grossSubtotal'), value: formatAmount(sumGrossBeforeDiscount(lines)) },
    { label: t('lines.discount.title'), value: formatAmount(-discount) },
  ];
  const vatRows = sumByVatRate(lines).map(({ vatRate, vat }): TotalRow => ({
    label: t('lines.vat', { rate: formatPercent(vatRate) }),
    value: formatAmount(vat),
    style: 'muted',
  }));
  return [
    ...(discount === 0 ? [] : discountRows),
    { label: t('documents.lines.net'), value: formatAmount(net), style: 'muted' },
    ...vatRows,
    { label: t('documents.lines.total'), value: formatAmount(gross), style: 'emphasis' },
  ];
}
