import { useEffect, type ReactNode } from 'react';
import { QueryScreen } from '../../components/layout';
import { toErrorCode } from '../../errors';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useVoiceCommandQuery } from '../../store/endpoints/voice.endpoints';
import { SaveEffectContext, useAppDispatch } from '../../store/hooks';
import { markCommandShown } from '../../store/voice.thunks';
import { createConfirmationEffect } from '../../store/voiceConfirmation';
import { QuestionAnswer } from './answers/QuestionAnswer';
import { hasSavedRecord, type CommandProps } from './command.model';
import { ConfirmedCommand } from './components/ConfirmedCommand';
import { QueuedCommand } from './components/QueuedCommand';
import { UnknownCommand } from './components/UnknownCommand';
import { CashEntryConfirmation } from './confirmation/CashEntryConfirmation';
import { CustomerConfirmation } from './confirmation/CustomerConfirmation';
import { SaleConfirmation } from './confirmation/SaleConfirmation';
import { WorkOrderConfirmation } from './confirmation/WorkOrderConfirmation';
import { CommandInputScreen } from './input/CommandInputScreen';

function LoadedCommand({ command }: CommandProps): ReactNode {
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(markCommandShown(command)).catch(toErrorCode);
  }, [command, dispatch]);

  if (command.status === 'queued') return <QueuedCommand command={command} />;
  if (hasSavedRecord(command)) return <ConfirmedCommand command={command} />;
  switch (command.intent) {
    case 'new_work_order':
      return <WorkOrderConfirmation command={command} />;
    case 'new_customer':
      return <CustomerConfirmation command={command} />;
    case 'new_sale':
      return <SaleConfirmation command={command} />;
    case 'cash_entry':
      return <CashEntryConfirmation command={command} />;
    case 'report_query':
      return <QuestionAnswer command={command} />;
    default:
      return <UnknownCommand command={command} />;
  }
}

function CommandScreen({ commandId }: { commandId: string }): ReactNode {
  return (
    <QueryScreen
      query={useVoiceCommandQuery(commandId)}
      variant="form"
      title={t('assistant.title')}
    >
      {(command) => (
        <SaveEffectContext value={createConfirmationEffect(command)}>
          {/* A corrected transcript starts its choices and its form anew. */}
          <LoadedCommand key={command.transcript} command={command} />
        </SaveEffectContext>
      )}
    </QueryScreen>
  );
}

export function AssistantScreen({ navigation, route }: ScreenProps<'Assistant'>): ReactNode {
  if (route.params) return <CommandScreen commandId={route.params.commandId} />;
  return <CommandInputScreen onQueued={(commandId) => navigation.setParams({ commandId })} />;
}
