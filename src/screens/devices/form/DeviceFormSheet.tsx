import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormSheet } from '../../../components/forms';
import { t } from '../../../i18n';
import { EntryNoteField } from '../../entries/EntryNoteField';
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
      <EntryNoteField form={form} name="device.note" />
    </FormSheet>
  );
}
