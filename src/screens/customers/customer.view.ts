import type { Customer } from '@tezgah/domain';
import type { BadgeProps } from '../../components/common';
import type { RecordCardView } from '../../components/list';
import { t } from '../../i18n';
import { formatAmount, formatPhone } from '../../i18n/format';

/** Words a balance as debt or advance; a settled account has no badge. */
export function getBalanceBadge(balance: number): BadgeProps | undefined {
  const amount = formatAmount(Math.abs(balance));
  if (balance > 0) return { label: t('customers.debt', { amount }), tone: 'warning' };
  if (balance < 0) return { label: t('customers.advance', { amount }), tone: 'success' };
  return undefined;
}

export function toCustomerCardView({ name, phone, balance }: Customer): RecordCardView {
  return { title: name, metadata: formatPhone(phone), badge: getBalanceBadge(balance) };
}

/** Lists the invoice details that `customer` has. */
export function listBillingDetails(customer: Customer): { label: string; value: string }[] {
  const details = [
    { label: t('customers.form.taxId'), value: customer.taxIdOrNationalId },
    { label: t('customers.form.taxOffice'), value: customer.taxOffice },
    { label: t('customers.form.email'), value: customer.email },
    { label: t('customers.form.address'), value: customer.address },
    { label: t('customers.form.district'), value: customer.district },
    { label: t('customers.form.city'), value: customer.city },
  ];
  return details.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}
