import {
  getCountDifference,
  getSignedAmount,
  type CashMove,
  type DayClose,
  type ShopDay,
} from '@tezgah/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { IconSource } from '../../../components/common';
import type { ListRowProps } from '../../../components/list';
import { t } from '../../../i18n';
import { formatAmount, formatRelativeDateTime } from '../../../i18n/format';
import type { Tone } from '../../../theme';

interface CountResultView {
  label: string;
  icon: IconSource;
  tone: Tone;
}

export function toCountResultView(
  count: Pick<DayClose, 'expectedCash' | 'countedCash'>,
): CountResultView {
  const difference = getCountDifference(count);
  const amount = formatAmount(Math.abs(difference));
  if (difference > 0) {
    return { label: t('cash.dayClose.surplus', { amount }), icon: TrendingUp, tone: 'warning' };
  }
  if (difference < 0) {
    return { label: t('cash.dayClose.shortage', { amount }), icon: TrendingDown, tone: 'danger' };
  }
  return { label: t('cash.dayClose.balanced'), icon: CircleCheck, tone: 'success' };
}

/** A move that syncs after the count changes its result, and adds a further count difference. */
export function isDifferenceCorrected(dayClose: DayClose, differenceMove: CashMove): boolean {
  return getSignedAmount(differenceMove) !== getCountDifference(dayClose);
}

export function toDayCloseRowView(
  dayClose: DayClose,
  memberName: string,
  today: ShopDay,
): ListRowProps {
  const { label, icon, tone } = toCountResultView(dayClose);
  return {
    icon,
    tone,
    title: formatRelativeDateTime(dayClose.at, today),
    subtitle: memberName,
    value: formatAmount(dayClose.countedCash),
    valueCaption: label,
  };
}
