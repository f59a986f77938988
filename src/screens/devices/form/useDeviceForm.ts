import type { Device } from '@tezgah/domain';
import { z } from 'zod';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { createId } from '../../../platform/createId';
import { useSaveMutations } from '../../../store/hooks';
import { deviceFormSchema, toDeviceFormValues, type DeviceFormValues } from './deviceForm.model';

/** The device to edit or, with no `id`, the owner of a new one. */
export type DeviceDraft = Partial<Device> & Pick<Device, 'customerId'>;

const schema = z.object({ device: deviceFormSchema });

export function useDeviceForm(
  draft: DeviceDraft,
  onSaved: () => void,
): ValidatedForm<{ device: DeviceFormValues }> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useValidatedForm({
    schema,
    defaultValues: { device: toDeviceFormValues(draft) },
    onSubmit: async ({ device }) => {
      await saveMutations(
        draft.id
          ? { name: 'updateDevice', input: { ...device, id: draft.id } }
          : {
              name: 'createDevice',
              input: { ...device, id: createId(), customerId: draft.customerId },
            },
      );
      showToast(t('devices.form.saved'));
      onSaved();
    },
  });
}
