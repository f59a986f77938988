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
