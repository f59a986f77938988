import AudioLines from 'lucide-react-native/icons/audio-lines';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import {
  Banner,
  EmptyState,
  Skeleton,
  useAction,
  useConfirmation,
  type EmptyStateProps,
} from '../../../components/feedback';
import { isConnectionError, type AppErrorCode } from '../../../errors';
import { t } from '../../../i18n';
import { formatError } from '../../../i18n/format';
import { useAppDispatch } from '../../../store/hooks';
import { discardCommand, parseCommand } from '../../../store/voice.thunks';
import type { CommandProps } from '../command.model';
import { TranscriptCard } from '../transcript/TranscriptCard';
import { useAssistantNavigation } from '../useAssistantNavigation';
import { AssistantFrame } from './AssistantFrame';

function toFailureView(errorCode: AppErrorCode): EmptyStateProps {
  if (isConnectionError(errorCode)) {
    return {
      icon: CloudOff,
      tone: 'warning',
      title: t('assistant.queue.offlineTitle'),
      message: t('assistant.queue.offlineMessage'),
    };
  }
  return {
    icon: TriangleAlert,
    tone: 'danger',
    title: t('assistant.queue.failedTitle'),
    message: t('assistant.queue.failedMessage', { reason: formatError(errorCode) }),
  };
}

/** A command that is being parsed, or that waits after a failed attempt. */
export function QueuedCommand({ command }: CommandProps): ReactNode {
  const navigation = useAssistantNavigation();
  const dispatch = useAppDispatch();
  const askConfirmation = useConfirmation();
  const [retryParsing, isRetrying] = useAction(() => dispatch(parseCommand(command.id)));
  const [confirmAndDiscard] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('assistant.queue.deletion.title'),
      message: t('assistant.queue.deletion.message'),
      confirmLabel: t('assistant.queue.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await dispatch(discardCommand(command));
  });

  return (
    <AssistantFrame>
      {command.transcript !== '' && <TranscriptCard command={command} />}
      {command.errorCode ? (
        <EmptyState
          {...toFailureView(command.errorCode)}
          action={{
            label: t('common.retry'),
            icon: RotateCw,
            variant: 'secondary',
            isLoading: isRetrying,
            onPress: retryParsing,
          }}
          secondaryAction={{
            label: t('assistant.discard'),
            variant: 'text',
            onPress: confirmAndDiscard,
          }}
        />
      ) : (
        <>
          <Banner tone="accent" icon={AudioLines} message={t('assistant.queue.parsing')} />
          <Skeleton rowCount={3} />
        </>
      )}
    </AssistantFrame>
  );
}
