import type { ReactNode } from 'react';
import { Divider, ValueRow, type ButtonProps } from '../../../components/common';
import { QueryContent } from '../../../components/feedback';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { useCustomersInfiniteQuery } from '../../../store/endpoints/customer.endpoints';
import { useDashboardQuery } from '../../../store/endpoints/dashboard.endpoints';
import { useStockItemsInfiniteQuery } from '../../../store/endpoints/stock.endpoints';
import { useShop } from '../../../store/shopContext';
import { formatUnits } from '../../stock/stockItem.view';
import { useAssistantNavigation } from '../useAssistantNavigation';
import { toDashboardAnswer, type DashboardMetric } from './answer.view';
import { AnswerCard } from './AnswerCard';

const DETAIL_ROW_COUNT = 5;

function DetailRows({ rows }: { rows: { id: string; label: string; value: string }[] }): ReactNode {
  return (
    <>
      {rows.length > 0 && <Divider />}
      {rows.slice(0, DETAIL_ROW_COUNT).map(({ id, label, value }) => (
        <ValueRow key={id} label={label} value={value} />
      ))}
    </>
  );
}

function LargestDebtors(): ReactNode {
  return (
    <QueryContent query={useCustomersInfiniteQuery({ search: '', filter: 'debtors' })}>
      {({ pages: [debtors = []] }) => (
        <DetailRows
          rows={debtors.map(({ id, name, balance }) => ({
            id,
            label: name,
            value: formatAmount(balance),
          }))}
        />
      )}
    </QueryContent>
  );
}

function LowStockItems(): ReactNode {
  return (
    <QueryContent query={useStockItemsInfiniteQuery({ search: '', filter: 'low' })}>
      {({ pages: [items = []] }) => (
        <DetailRows
          rows={items.map(({ id, name, qty }) => ({ id, label: name, value: formatUnits(qty) }))}
        />
      )}
    </QueryContent>
  );
}

/** Answers with one of the figures that every member sees on the dashboard. */
export function DashboardAnswer({ metric }: { metric: DashboardMetric }): ReactNode {
  const navigation = useAssistantNavigation();
  const dashboardQuery = useDashboardQuery(useShop().today);
  const linkByMetric: Record<DashboardMetric, ButtonProps> = {
    cash_balance: {
      label: t('assistant.answer.links.cashBox'),
      onPress: () => navigation.navigate('CashBox'),
    },
    receivables: {
      label: t('assistant.answer.links.debtors'),
      onPress: () =>
        navigation.popTo('Tabs', { screen: 'Customers', params: { filter: 'debtors' } }),
    },
    low_stock: {
      label: t('assistant.answer.links.lowStock'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Stock', params: { filter: 'low' } }),
    },
    open_orders: {
      label: t('assistant.answer.links.orders'),
      onPress: () => navigation.popTo('Tabs', { screen: 'WorkOrders', params: { filter: 'open' } }),
    },
  };

  return (
    <QueryContent query={dashboardQuery}>
      {(dashboard) => (
        <AnswerCard {...toDashboardAnswer(metric, dashboard)} link={linkByMetric[metric]}>
          {metric === 'receivables' && <LargestDebtors />}
          {metric === 'low_stock' && <LowStockItems />}
        </AnswerCard>
      )}
    </QueryContent>
  );
}
