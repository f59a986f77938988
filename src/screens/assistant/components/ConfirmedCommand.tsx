import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/feedback';
import { t } from '../../../i18n';
import type { CommandProps } from '../command.model';
import { TranscriptCard } from '../transcript/TranscriptCard';
import { useAssistantNavigation } from '../useAssistantNavigation';
import { AssistantFrame } from './AssistantFrame';

/** Links to the record in place of the form, so that no command is saved twice. */
export function ConfirmedCommand({ command }: CommandProps): ReactNode {
  const navigation = useAssistantNavigation();

  function openRecord(): void {
    const { intent, recordId: id } = command;
    if (id === null) navigation.navigate('CashBox');
    else if (intent === 'new_work_order') navigation.navigate('WorkOrderDetail', { id });
    else if (intent === 'new_sale') navigation.navigate('SaleDetail', { id });
    else navigation.navigate('CustomerDetail', { id });
  }

  return (
    <AssistantFrame>
      <TranscriptCard command={command} />
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('assistant.confirmed.title')}
        message={t('assistant.confirmed.message')}
        action={{ label: t('assistant.confirmed.open'), variant: 'secondary', onPress: openRecord }}
      />
    </AssistantFrame>
  );
}
