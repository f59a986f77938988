import type { ReactNode } from 'react';
import { useToast } from '../../../components/feedback';
import { FormSheet, TextField, useValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { useInvoiceSettingsQuery } from '../../../store/endpoints/invoice.endpoints';
import { useRequestSync, useServices } from '../../../store/hooks';
import { integratorKeyFormSchema } from './invoiceSettings.model';

/** The key goes straight to the server, so that it is never in the phone's database or queue. */
export function IntegratorKeySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { api } = useServices();
  const { refetch: refetchSettings } = useInvoiceSettingsQuery();
  const requestSync = useRequestSync();
  const showToast = useToast();
  const form = useValidatedForm({
    schema: integratorKeyFormSchema,
    defaultValues: { key: '' },
    fieldByErrorCode: { integrator_key_invalid: 'key' },
    onSubmit: async (body) => {
      await api.request('put', '/invoice-settings/integrator-key', { body });
      await Promise.all([refetchSettings(), requestSync()]);
      showToast(t('invoices.settings.keySaved'));
      onClose();
    },
  });
  return (
    <FormSheet title={t('invoices.settings.integrator')} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="key"
        label={t('invoices.settings.key')}
        hint={t('invoices.settings.keyHint')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
