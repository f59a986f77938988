import { toShopDay, type Instant } from '@tezgah/domain';
import type { Schemas } from '../../api/types';
import type { RecordCardView } from '../../components/list';
import { t } from '../../i18n';
import { formatDay, formatRelativeDateTime } from '../../i18n/format';

export function toMemberCardView(
  { name, email, role, active, lastSyncedAt }: Schemas['StaffMember'],
  now: Instant,
): RecordCardView {
  return {
    title: name,
    subtitle: email,
    metadata: lastSyncedAt
      ? t('staff.lastSync', { time: formatRelativeDateTime(lastSyncedAt, toShopDay(now)) })
      : t('staff.neverSynced'),
    badge: active
      ? { label: t(`navigation.roles.${role}`), tone: role === 'owner' ? 'accent' : 'info' }
      : { label: t('staff.inactive'), tone: 'neutral' },
  };
}

export function toInvitationCardView(
  { name, email, expiresAt }: Schemas['SentInvitation'],
  now: Instant,
): RecordCardView {
  return {
    title: name,
    subtitle: email,
    metadata: t('staff.validUntil', { day: formatDay(toShopDay(expiresAt)) }),
    badge:
      expiresAt > now
        ? { label: t('staff.invited'), tone: 'warning' }
        : { label: t('staff.invitationExpired'), tone: 'danger' },
  };
}
