import type { ReactNode } from 'react';
import { FormSheet, TextField } from '../../../components/forms';
import { t } from '../../../i18n';
import { useProfileForm } from '../form/useProfileForm';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useProfileForm(onClose);
  return (
    <FormSheet
      title={t('settings.profile.title')}
      subtitle={t('settings.profile.hint')}
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('setup.ownerName')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
