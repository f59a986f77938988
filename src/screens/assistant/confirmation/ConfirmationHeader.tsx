import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Badge, IconButton, Row, Text } from '../../../components/common';
import { useAction } from '../../../components/feedback';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import { useShop } from '../../../store/shopContext';
import { discardCommand } from '../../../store/voice.thunks';
import type { CommandProps } from '../command.model';
import { formatSpokenTerms } from '../command.view';
import { TranscriptCard } from '../transcript/TranscriptCard';
import { useAssistantNavigation } from '../useAssistantNavigation';

/** The transcript of a command that awaits confirmation, with the ways to drop it. */
export function ConfirmationHeader({ command }: CommandProps): ReactNode {
  const navigation = useAssistantNavigation();
  const dispatch = useAppDispatch();
  const spokenTerms = formatSpokenTerms(command, useShop().today);
  const [discardAndLeave] = useAction(async (leaveScreen: () => void) => {
    await dispatch(discardCommand(command));
    leaveScreen();
  });
  return (
    <TranscriptCard command={command}>
      {spokenTerms !== '' && <Text weight="medium">{spokenTerms}</Text>}
      <Row justify="space-between" isWrapping>
        <Badge tone="warning" label={t('assistant.transcript.unsaved')} />
        <Row>
          <IconButton
            icon={Mic}
            label={t('assistant.speakAgain')}
            onPress={() => discardAndLeave(() => navigation.replace('Assistant'))}
          />
          <IconButton
            icon={Trash}
            label={t('assistant.discard')}
            onPress={() => discardAndLeave(() => navigation.goBack())}
          />
        </Row>
      </Row>
    </TranscriptCard>
  );
}
