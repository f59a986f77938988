import type { ReactNode } from 'react';
import { FormSheet, TextField } from '../../../components/forms';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import { correctCommand } from '../../../store/voice.thunks';
import type { CommandProps } from '../command.model';
import { useCommandTextForm } from '../useCommandTextForm';

export function CorrectionSheet({
  command,
  onClose,
}: CommandProps & { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const form = useCommandTextForm(command.transcript, async (transcript) => {
    await dispatch(correctCommand(command, transcript));
    onClose();
  });
  return (
    <FormSheet
      title={t('assistant.transcript.correctionTitle')}
      form={form}
      submitButton={{ label: t('assistant.send'), isWriteAction: false }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('assistant.transcript.command')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
