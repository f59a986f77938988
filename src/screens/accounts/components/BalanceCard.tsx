import type { Customer } from '@tezgah/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { Button, Card, Column, Row, Text } from '../../../components/common';
import { t } from '../../../i18n';
import { useAccountSummaryQuery } from '../../../store/endpoints/ledger.endpoints';
import { useShop } from '../../../store/shopContext';
import { BalanceFigure } from '../../entries/BalanceFigure';
import { listDebtMessages } from '../../messages/message.view';
import { MessageSheet } from '../../messages/MessageSheet';
import { formatBalanceWithoutDeposits, formatLastPayment, toBalanceView } from '../account.view';
import { CollectionSheet } from '../collection/CollectionSheet';
import { getRefundableAdvance } from '../refund/advanceRefund.model';
import { AdvanceRefundSheet } from '../refund/AdvanceRefundSheet';

export function BalanceCard({ customer }: { customer: Customer }): ReactNode {
  const { business, today } = useShop();
  const [sheet, setSheet] = useState<'collection' | 'refund' | 'reminder' | null>(null);
  const { data: summary } = useAccountSummaryQuery(customer.id);
  const refundableAdvance = summary
    ? getRefundableAdvance(customer.balance, summary.openDepositTotal)
    : 0;
  const depositText = summary && formatBalanceWithoutDeposits(summary);
  const collectibleBalance = summary?.balanceWithoutDeposits ?? customer.balance;
  const hasDebt = collectibleBalance > 0;
  const closeSheet = (): void => setSheet(null);

  return (
    <Card>
      <Column>
        <BalanceFigure {...toBalanceView(customer.balance)} />
        {depositText ? <Text weight="semibold">{depositText}</Text> : null}
        {summary && <Text variant="metadata">{formatLastPayment(summary, today)}</Text>}
      </Column>
      <Row align="stretch">
        <Button
          label={t('accounts.collection.action')}
          variant={hasDebt ? 'primary' : 'secondary'}
          onPress={() => setSheet('collection')}
          isWriteAction
          isFlexible
        />
        {hasDebt && (
          <Button
            label={t('messages.remind')}
            icon={MessageCircle}
            variant="secondary"
            onPress={() => setSheet('reminder')}
            isFlexible
          />
        )}
        {refundableAdvance > 0 && (
          <Button
            label={t('accounts.refund.action')}
            variant="secondary"
            onPress={() => setSheet('refund')}
            isWriteAction
            isFlexible
          />
        )}
      </Row>
      {sheet === 'collection' && summary && (
        <CollectionSheet
          customer={customer}
          balance={summary.balanceWithoutDeposits}
          onClose={closeSheet}
        />
      )}
      {sheet === 'reminder' && (
        <MessageSheet
          customer={customer}
          messages={listDebtMessages({ ...customer, balance: collectibleBalance }, business.name)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'refund' && (
        <AdvanceRefundSheet
          customer={customer}
          refundableAdvance={refundableAdvance}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
