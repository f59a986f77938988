import type { ReactNode } from 'react';
import { FormSheet, TextField } from '../../../components/forms';
import { t } from '../../../i18n';
import { useInvitationForm } from '../useInvitationForm';

export function InvitationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useInvitationForm(onClose);
  return (
    <FormSheet
      title={t('staff.invite')}
      subtitle={t('staff.technicianLimits')}
      form={form}
      submitButton={{ label: t('staff.sendInvitation') }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('staff.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
