import type { Instant } from '../calendar/shopDay.ts';

export interface OptionalCustomerDetails {
  taxIdOrNationalId: string | null;
  taxOffice: string | null;
  email: string | null;
  address: string | null;
  district: string | null;
  city: string | null;
  note: string | null;
}

export interface Customer extends OptionalCustomerDetails {
  id: string;
  name: string;
  /** E.164. */
  phone: string;
  /** The sum of the customer's ledger entries: positive is debt, negative an advance. */
  balance: number;
  createdAt: Instant;
  updatedAt: Instant;
  deleted: boolean;
}

/** The device types that the app offers and translates. `Device.type` may hold any other text. */
export const DEVICE_TYPES = [
  'phone',
  'tablet',
  'laptop',
  'desktop',
  'tv',
  'watch',
  'headphones',
  'console',
  'printer',
  'camera',
  'washing_machine',
  'dishwasher',
  'refrigerator',
  'oven',
  'air_conditioner',
  'boiler',
  'small_appliance',
  'other',
] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];

export function isDeviceType(type: string): type is DeviceType {
  return DEVICE_TYPES.some((deviceType) => deviceType === type);
}

export interface Device {
  id: string;
  customerId: string;
  type: string;
  brand: string;
  model: string;
  serial: string | null;
  note: string | null;
  updatedAt: Instant;
  deleted: boolean;
}
