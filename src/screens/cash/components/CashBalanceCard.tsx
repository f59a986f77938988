import { getCashBalance, PAYMENT_METHODS, type PaymentMethod } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { Badge, Card, Column, Divider, Icon, Row, Text } from '../../../components/common';
import { QueryContent } from '../../../components/feedback';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { useCashBoxQuery, useCashChangeQuery } from '../../../store/endpoints/cash.endpoints';
import { useShop } from '../../../store/shopContext';
import { BalanceFigure } from '../../entries/BalanceFigure';
import { ICON_BY_PAY_METHOD } from '../../payments/payment.view';
import { getTodayChangeBadge } from '../cash.view';

function MethodBalance({ method, balance }: { method: PaymentMethod; balance: number }): ReactNode {
  const label = t(`common.payMethods.${method}`);
  const amount = formatAmount(balance);
  return (
    <Column accessible role="group" aria-label={`${label}: ${amount}`} gap="xs">
      <Row gap="xs">
        <Icon icon={ICON_BY_PAY_METHOD[method]} size="sm" color="textMuted" />
        <Text variant="metadata">{label}</Text>
      </Row>
      <Text weight="semibold" color={balance < 0 ? 'danger' : 'textPrimary'} isNumeric>
        {amount}
      </Text>
    </Column>
  );
}

export function CashBalanceCard(): ReactNode {
  const { data: todayChange } = useCashChangeQuery(useShop().today);
  return (
    <QueryContent query={useCashBoxQuery()}>
      {(cashBox) => (
        <Card>
          <Row justify="space-between" isWrapping>
            <BalanceFigure
              label={t('cash.balance')}
              amount={formatAmount(getCashBalance(cashBox))}
            />
            {todayChange !== undefined && <Badge {...getTodayChangeBadge(todayChange)} />}
          </Row>
          <Divider />
          <Row justify="space-between" isWrapping>
            {PAYMENT_METHODS.map((method) => (
              <MethodBalance key={method} method={method} balance={cashBox[method]} />
            ))}
          </Row>
        </Card>
      )}
    </QueryContent>
  );
}
