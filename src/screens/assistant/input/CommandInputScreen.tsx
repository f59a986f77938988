import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button, IconButton, type ButtonProps } from '../../../components/common';
import { FormScreen, TextField } from '../../../components/forms';
import { ListRow, ListSection } from '../../../components/list';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import { submitCommand, type CommandInput } from '../../../store/voice.thunks';
import { APPEARANCE_BY_INTENT } from '../command.view';
import { HistoryButton } from '../components/HistoryButton';
import { useCommandTextForm, type CommandTextForm } from '../useCommandTextForm';
import { MicrophoneCard } from './MicrophoneCard';
import { useMicrophone, type Microphone } from './useMicrophone';

const EXAMPLE_INTENTS = [
  'new_work_order',
  'new_sale',
  'report_query',
  'cash_entry',
  'new_customer',
] as const;

/** The main button finishes a recording, sends typed text or starts a recording. */
function getFooterProps(
  { state, startRecording, finishRecording, cancelRecording }: Microphone,
  form: CommandTextForm,
): { mainButton: ButtonProps; leadingButton?: ReactNode } {
  if (state.status === 'starting' || state.status === 'listening') {
    return {
      mainButton: { label: t('assistant.finish'), icon: Square, onPress: finishRecording },
      leadingButton: (
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={cancelRecording}
          isFlexible
        />
      ),
    };
  }
  const speakButton = {
    label: t('assistant.speak'),
    icon: Mic,
    onPress: () => {
      Keyboard.dismiss();
      startRecording();
    },
  };
  if (!form.isDirty) return { mainButton: speakButton };
  return {
    mainButton: { label: t('assistant.send'), icon: SendHorizontal, onPress: form.submitForm },
    leadingButton: <IconButton variant="large" {...speakButton} />,
  };
}

/** Takes a spoken or typed command, and queues it. */
export function CommandInputScreen({
  onQueued,
}: {
  onQueued: (commandId: string) => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const microphone = useMicrophone((audioPath) => queueCommand({ audioPath }));
  const form = useCommandTextForm('', (transcript) => queueCommand({ transcript }));
  const { mainButton, leadingButton } = getFooterProps(microphone, form);

  async function queueCommand(input: CommandInput): Promise<void> {
    onQueued(await dispatch(submitCommand(input)));
  }

  function enterExample(text: string): void {
    microphone.cancelRecording();
    form.setValue('text', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      title={t('assistant.title')}
      actions={<HistoryButton />}
      form={form}
      footerLeading={leadingButton}
      // Questions are answered after the trial too.
      submitButton={{ ...mainButton, isWriteAction: false }}
    >
      <MicrophoneCard state={microphone.state} />
      <TextField
        control={form.control}
        name="text"
        label={t('assistant.typedCommand')}
        placeholder={t('assistant.typedCommandPlaceholder')}
        returnKeyType="send"
        onFocus={microphone.cancelRecording}
        onSubmitEditing={form.submitForm}
      />
      <ListSection title={t('assistant.examples.title')}>
        {EXAMPLE_INTENTS.map((intent) => (
          <ListRow
            key={intent}
            {...APPEARANCE_BY_INTENT[intent]}
            title={t(`assistant.intents.${intent}`)}
            subtitle={`“${t(`assistant.examples.${intent}`)}”`}
            trailing={null}
            onPress={() => enterExample(t(`assistant.examples.${intent}`))}
          />
        ))}
      </ListSection>
    </FormScreen>
  );
}
