import { multiplyByRatio, toShopDay, TRIAL_DAY_COUNT, type Entitlement } from '@tezgah/domain';
import type { Schemas } from '../../api/types';
import type { BadgeProps } from '../../components/common';
import { t } from '../../i18n';
import { formatAmount, formatDay } from '../../i18n/format';

const TONE_BY_STATUS = { trial: 'accent', active: 'success', expired: 'danger' } as const;

interface EntitlementView {
  badge: BadgeProps;
  headline: string;
  description: string;
  /** The share of the trial that is left; null outside the trial. */
  trialShare: number | null;
}

export function toEntitlementView({
  status,
  endsAt,
  remainingDayCount,
}: Entitlement): EntitlementView {
  return {
    badge: { label: t(`subscription.statuses.${status}`), tone: TONE_BY_STATUS[status] },
    headline:
      status === 'expired'
        ? t('subscription.readOnlyTitle')
        : t('subscription.remaining', { dayCount: remainingDayCount }),
    description: t(`subscription.descriptions.${status}`, { day: formatDay(toShopDay(endsAt)) }),
    trialShare: status === 'trial' ? remainingDayCount / TRIAL_DAY_COUNT : null,
  };
}

export function toPlanView({ monthCount, price }: Omit<Schemas['Plan'], 'id'>): {
  title: string;
  subtitle?: string;
  value: string;
} {
  const amount = formatAmount(multiplyByRatio(price, 1, monthCount));
  return {
    title: t('subscription.planName', { monthCount }),
    subtitle: monthCount > 1 ? t('subscription.monthlyPrice', { amount }) : undefined,
    value: formatAmount(price),
  };
}

export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, '$& ');
}
