import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormSheet, TextField } from '../../../components/forms';
import { t } from '../../../i18n';
import { DeviceFields } from './DeviceFields';
import { useDeviceForm, type DeviceDraft } from './useDeviceForm';

export function DeviceFormSheet({
  draft,
  onClose,
}: {
  draft: DeviceDraft;
  onClose: () => void;
}): ReactNode {
  const form = useDeviceForm(draft, onClose);
  return (
    <FormSheet
      title={t(draft.id ? 'devices.form.editTitle' : 'devices.form.createTitle')}
      form={form}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <DeviceFields />
      </FormProvider>
      <TextField
        control={form.control}
        name="device.note"
        label={t('common.note')}
        placeholder={t('common.optional')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
