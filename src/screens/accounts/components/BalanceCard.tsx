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
import { formatBalanceBreakdown, formatLastPayment, toBalanceView } from '../account.view';
import { CollectionSheet } from '../collection/CollectionSheet';
import { getCollectibleAmount } from '../collection/collectionForm.model';
import { getRefundableAdvance } from '../refund/advanceRefund.model';
import { AdvanceRefundSheet } from '../refund/AdvanceRefundSheet';

export function BalanceCard({ customer }: { customer: Customer }): ReactNode {
  const { business, today } = useShop();
  const [sheet, setSheet] = useState<'collection' | 'refund' | 'reminder' | null>(null);
  const { data: summary } = useAccountSummaryQuery(customer.id);
  const account = summary ?? { balance: customer.balance, openDepositTotal: 0 };
  const breakdown = formatBalanceBreakdown(account);
  const isCollectible = getCollectibleAmount(account) > 0;
  // Until the summary has loaded, a deposit would pass for an advance that can be refunded.
  const isRefundable = summary !== undefined && getRefundableAdvance(summary) > 0;
  const closeSheet = (): void => setSheet(null);

  return (
    <Card>
      <Column>
        <BalanceFigure {...toBalanceView(account.balance)} />
        {breakdown ? <Text weight="semibold">{breakdown}</Text> : null}
        {summary && <Text variant="metadata">{formatLastPayment(summary, today)}</Text>}
      </Column>
      <Row align="stretch">
        <Button
          label={t('accounts.collection.action')}
          variant={isCollectible ? 'primary' : 'secondary'}
          onPress={() => setSheet('collection')}
          isWriteAction
          isFlexible
        />
        {isCollectible && (
          <Button
            label={t('messages.remind')}
            icon={MessageCircle}
            variant="secondary"
            onPress={() => setSheet('reminder')}
            isFlexible
          />
        )}
        {isRefundable && (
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
        <CollectionSheet customer={customer} account={summary} onClose={closeSheet} />
      )}
      {sheet === 'reminder' && (
        <MessageSheet
          customer={customer}
          messages={listDebtMessages(customer, account, business.name)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'refund' && (
        <AdvanceRefundSheet customer={customer} account={account} onClose={closeSheet} />
      )}
    </Card>
  );
}
