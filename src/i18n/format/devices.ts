import { isDeviceType, type Device } from '@tezgah/domain';
import { t } from '..';

type NamedDevice = Pick<Device, 'type' | 'brand' | 'model'>;

export function formatDeviceType(type: string): string {
  return isDeviceType(type) ? t(`devices.types.${type}`) : type;
}

/** `Apple iPhone 13`; the type stands in for a missing model: `Arçelik Buzdolabı`. */
export function formatDeviceName({ type, brand, model }: NamedDevice): string {
  return `${brand} ${model || formatDeviceType(type)}`.trim();
}

/** Drops the brand where the model starts with a name of its own: `iPhone 13`, but `Arçelik 9103`. */
export function formatShortDeviceName(device: NamedDevice): string {
  return /^\p{L}{4}/u.test(device.model) ? device.model : formatDeviceName(device);
}
