import { sumBy } from '@tezgah/domain';
import type { ListRowProps } from '../../components/list';
import { t } from '../../i18n';
import {
  formatAmount,
  formatPercent,
  formatPhone,
  formatQuantity,
  joinParts,
} from '../../i18n/format';
import type { ImportRecord } from '../../spreadsheets/import/importRecord';
import type { RowNotice } from '../../spreadsheets/import/rowReader';
import { formatUnits } from '../stock/stockItem.view';

export function countRows(notices: RowNotice[]): number {
  return new Set(notices.map(({ rowNumber }) => rowNumber)).size;
}

export function toRecordRow(record: ImportRecord): ListRowProps {
  if (record.kind === 'customers') {
    const { input, openingBalance } = record;
    const row = { title: input.name, subtitle: formatPhone(input.phone) };
    if (openingBalance === 0) return row;
    const valueCaption = t(
      openingBalance > 0 ? 'spreadsheets.import.debt' : 'spreadsheets.import.advance',
    );
    return { ...row, value: formatAmount(Math.abs(openingBalance)), valueCaption };
  }

  const { name, barcode, qty, sellPrice, priceIncludesVat, vatRate } = record.input;
  return {
    title: name,
    subtitle: joinParts(formatUnits(qty), barcode),
    value: formatAmount(sellPrice),
    valueCaption: t(
      priceIncludesVat ? 'spreadsheets.import.vatIncluded' : 'spreadsheets.import.vatAdded',
      {
        rate: formatPercent(vatRate),
      },
    ),
  };
}

/** Returns the sums, other than 0, that the user can check against their own book. */
export function toControlTotals(records: ImportRecord[]): { label: string; value: string }[] {
  const balances = records.map((record) =>
    record.kind === 'customers' ? record.openingBalance : 0,
  );
  const debt = sumBy(balances, (balance) => Math.max(balance, 0));
  const advance = sumBy(balances, (balance) => Math.max(-balance, 0));
  const quantity = sumBy(records, (record) => (record.kind === 'stock' ? record.input.qty : 0));
  return [
    debt !== 0 && { label: t('spreadsheets.import.totalDebt'), value: formatAmount(debt) },
    advance !== 0 && { label: t('spreadsheets.import.totalAdvance'), value: formatAmount(advance) },
    quantity !== 0 && {
      label: t('spreadsheets.import.totalQuantity'),
      value: formatQuantity(quantity),
    },
  ].filter((total) => total !== false);
}
