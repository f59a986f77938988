import {
  countDaysBetween,
  countOverdueDays,
  countUncollectedDays,
  toShopDay,
  type Business,
  type ShopDay,
  type WorkOrder,
} from '@tezgah/domain';
import type { BadgeProps } from '../../components/common';
import type { Dashboard } from '../../database/queries/dashboard.queries';
import { t } from '../../i18n';
import { formatAmount, formatSignedAmount } from '../../i18n/format';

/** A shop that never takes one of the steps, such as keeping stock, stops being asked to. */
const FIRST_STEPS_DAY_COUNT = 14;

export interface FigureView {
  label: string;
  value: string;
  caption: string;
}

export function toFigureViews(
  dashboard: Dashboard,
): Record<'cash' | 'turnover' | 'receivables' | 'lowStock', FigureView> {
  const { cashChange, debtorCount, stockCounts } = dashboard;
  return {
    cash: {
      label: t('navigation.CashBox'),
      value: formatAmount(dashboard.cashBalance),
      caption:
        cashChange === 0
          ? t('dashboard.noCashChange')
          : t('dashboard.cashChange', { amount: formatSignedAmount(cashChange) }),
    },
    turnover: {
      label: t('dashboard.turnover'),
      value: formatAmount(dashboard.turnover),
      caption: t('dashboard.turnoverCaption', {
        documentCount: dashboard.deliveryCount + dashboard.saleCount,
      }),
    },
    receivables: {
      label: t('dashboard.receivables'),
      value: formatAmount(dashboard.totalOwed),
      caption:
        debtorCount === 0
          ? t('dashboard.noDebtors')
          : t('dashboard.debtorCount', { customerCount: debtorCount }),
    },
    lowStock: {
      label: t('dashboard.lowStock'),
      value: t('dashboard.itemCount', { itemCount: stockCounts.low }),
      caption:
        stockCounts.out === 0
          ? t('dashboard.noneOutOfStock')
          : t('dashboard.outOfStockCount', { itemCount: stockCounts.out }),
    },
  };
}

/** Says how long an overdue or uncollected `order` has waited. */
export function getDelayBadge(order: WorkOrder, today: ShopDay): BadgeProps {
  if (order.status === 'ready') {
    const dayCount = countUncollectedDays(order, today);
    return { label: t('dashboard.attention.uncollectedDays', { dayCount }), tone: 'warning' };
  }
  const dayCount = countOverdueDays(order, today);
  return { label: t('workOrders.overdueDays', { dayCount }), tone: 'danger' };
}

export function shouldShowFirstSteps(
  isStepDone: Dashboard['isStepDone'],
  { createdAt }: Pick<Business, 'createdAt'>,
  today: ShopDay,
): boolean {
  const stepStates = Object.values(isStepDone);
  const isNewShop = countDaysBetween(toShopDay(createdAt), today) < FIRST_STEPS_DAY_COUNT;
  return isNewShop ? stepStates.includes(false) : !stepStates.includes(true);
}
