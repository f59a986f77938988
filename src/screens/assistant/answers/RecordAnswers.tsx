import type { ReactNode } from 'react';
import { QueryContent } from '../../../components/feedback';
import { t } from '../../../i18n';
import { useCustomerQuery } from '../../../store/endpoints/customer.endpoints';
import { useAccountSummaryQuery } from '../../../store/endpoints/ledger.endpoints';
import { useStockItemQuery } from '../../../store/endpoints/stock.endpoints';
import { useAssistantNavigation } from '../useAssistantNavigation';
import { toBalanceAnswer, toStockAnswer } from './answer.view';
import { AnswerCard } from './AnswerCard';

export function CustomerBalanceAnswer({ id }: { id: string }): ReactNode {
  const navigation = useAssistantNavigation();
  const { data: summary } = useAccountSummaryQuery(id);
  const link = {
    label: t('assistant.answer.links.customer'),
    onPress: () => navigation.navigate('CustomerDetail', { id }),
  };
  return (
    <QueryContent query={useCustomerQuery(id)}>
      {(customer) => <AnswerCard {...toBalanceAnswer(customer, summary)} link={link} />}
    </QueryContent>
  );
}

export function StockLevelAnswer({ id }: { id: string }): ReactNode {
  const navigation = useAssistantNavigation();
  const link = {
    label: t('assistant.answer.links.item'),
    onPress: () => navigation.navigate('StockItemDetail', { id }),
  };
  return (
    <QueryContent query={useStockItemQuery(id)}>
      {(item) => <AnswerCard {...toStockAnswer(item)} link={link} />}
    </QueryContent>
  );
}
