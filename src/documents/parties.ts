import {
  isValidTaxNumber,
  type Customer,
  type Device,
  type OptionalCustomerDetails,
} from '@tezgah/domain';
import { t } from '../i18n';
import { formatDeviceName, formatDeviceType, formatPhone } from '../i18n/format';
import type { Party } from './parts';

type Address = Pick<Customer, 'address' | 'district' | 'city'>;

/** A customer without the internal note. */
export type PrintedCustomer = Pick<Customer, 'name' | 'phone'> &
  Omit<OptionalCustomerDetails, 'note'>;

/** `Moda Cad. 12, Kadıköy / İstanbul`. */
export function formatAddress({ address, district, city }: Address): string {
  return [address, [district, city].filter(Boolean).join(' / ')].filter(Boolean).join(', ');
}

export function formatTaxIdLabel(taxId: string): string {
  return t(isValidTaxNumber(taxId) ? 'documents.taxNumber' : 'documents.nationalId');
}

export function toCustomerParty(customer: PrintedCustomer): Party {
  const taxId = customer.taxIdOrNationalId;
  return {
    title: t('customers.customer'),
    name: customer.name,
    facts: [
      { label: t('customers.form.phone'), value: formatPhone(customer.phone) },
      { label: t('customers.form.address'), value: formatAddress(customer) },
      { label: t('customers.form.taxOffice'), value: customer.taxOffice },
      { label: formatTaxIdLabel(taxId ?? ''), value: taxId },
    ],
  };
}

export function toDeviceParty(device: Device, accessories: string): Party {
  return {
    title: t('documents.serviceReport.device'),
    name: formatDeviceName(device),
    facts: [
      { label: t('documents.serviceReport.deviceType'), value: formatDeviceType(device.type) },
      { label: t('documents.serviceReport.serial'), value: device.serial },
      { label: t('documents.serviceReport.accessories'), value: accessories },
    ],
  };
}
