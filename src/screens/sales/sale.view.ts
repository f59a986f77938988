import { getAmountDue, toShopDay, type Sale, type ShopDay } from '@tezgah/domain';
import type { BadgeProps, SectionTitleProps } from '../../components/common';
import type { RecordCardView } from '../../components/list';
import type { SaleSummary } from '../../database/queries/saleList.queries';
import { t } from '../../i18n';
import {
  formatAmount,
  formatDocumentNumber,
  formatRelativeDay,
  joinParts,
} from '../../i18n/format';

/** `Satış #312`, or `Satış · No bekleniyor`. */
export function formatSaleTitle({ number }: Pick<Sale, 'number'>): string {
  const parts = [t('sales.sale'), formatDocumentNumber(number)];
  return number === null ? joinParts(...parts) : parts.join(' ');
}

/** A return matters more to the reader than how the sale was paid. */
function getSaleBadge(sale: Sale): BadgeProps {
  if (sale.returnedTotal > 0) {
    const isPartial = sale.returnedTotal < sale.total;
    return { label: t(isPartial ? 'sales.partlyReturned' : 'sales.returned'), tone: 'danger' };
  }
  return {
    label: t(`common.payMethods.${sale.payMethod}`),
    tone: getAmountDue(sale) > 0 ? 'warning' : 'success',
  };
}

export function toSaleCardView(sale: SaleSummary, timeText: string): RecordCardView {
  return {
    title: sale.itemNames,
    amount: formatAmount(sale.total),
    subtitle: sale.customerName ?? undefined,
    metadata: joinParts(formatDocumentNumber(sale.number), timeText),
    badge: getSaleBadge(sale),
  };
}

export function toDaySection({ at, dayTotal }: SaleSummary, today: ShopDay): SectionTitleProps {
  return {
    title: formatRelativeDay(toShopDay(at), today),
    detail: dayTotal === null ? undefined : formatAmount(dayTotal),
  };
}
