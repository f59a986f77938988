import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/feedback';
import { t } from '../../../i18n';
import { usePendingVoiceCommandsQuery } from '../../../store/endpoints/voice.endpoints';
import { useQueueParsing } from '../useQueueParsing';

const APPEARANCE_BY_STATUS = {
  parsed: { icon: Mic, tone: 'info', actionKey: 'assistant.pending.review' },
  queued: { icon: Clock, tone: 'warning', actionKey: 'assistant.pending.show' },
} as const;

function PendingCommandBanner({ status }: { status: 'parsed' | 'queued' }): ReactNode {
  const navigation = useNavigation();
  const { data: commands = [] } = usePendingVoiceCommandsQuery(status);
  const [oldestCommand] = commands;
  if (!oldestCommand) return null;

  const { actionKey, ...appearance } = APPEARANCE_BY_STATUS[status];
  return (
    <Banner
      {...appearance}
      message={t(`assistant.pending.${status}`, { commandCount: commands.length })}
      action={{
        label: t(actionKey),
        onPress: () => navigation.navigate('Assistant', { commandId: oldestCommand.id }),
      }}
    />
  );
}

/**
 * Parses the queued commands and offers them for confirmation. It belongs on the dashboard, which
 * stays mounted under every other screen.
 */
export function PendingCommandBanners(): ReactNode {
  useQueueParsing();
  return (
    <>
      <PendingCommandBanner status="parsed" />
      <PendingCommandBanner status="queued" />
    </>
  );
}
