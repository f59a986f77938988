import type { Device } from '@tezgah/domain';
import { z } from 'zod';
import {
  allowEmpty,
  nameSchema,
  noteSchema,
  shortTextSchema,
} from '../../../components/forms/schemas';

export const deviceFormSchema = z.object({
  type: nameSchema,
  brand: shortTextSchema,
  model: shortTextSchema,
  serial: allowEmpty(nameSchema),
  note: allowEmpty(noteSchema),
});

export type DeviceFormValues = z.input<typeof deviceFormSchema>;

export function toDeviceFormValues(device: Partial<Device>): DeviceFormValues {
  return {
    type: device.type ?? 'phone',
    brand: device.brand ?? '',
    model: device.model ?? '',
    serial: device.serial ?? '',
    note: device.note ?? '',
  };
}
