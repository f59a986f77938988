import { getReceivedAmount, type Payment, type PayMethod, type ShopDay } from '@tezgah/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Split from 'lucide-react-native/icons/split';
import type { IconSource } from '../../components/common';
import type { Option } from '../../components/forms';
import type { ListRowProps } from '../../components/list';
import { t } from '../../i18n';
import { formatAmount, formatRelativeDateTime, joinParts } from '../../i18n/format';
import type { Tone } from '../../theme/tokens';

export const ICON_BY_PAY_METHOD: Record<PayMethod, IconSource> = {
  cash: Banknote,
  card: CreditCard,
  transfer: Landmark,
  account: NotebookPen,
  mixed: Split,
};

export const TONE_BY_PAYMENT_KIND: Record<Payment['kind'], Tone> = {
  payment: 'success',
  refund: 'danger',
};

/** The row of `payment` on the screen of its own sale or work order. */
export function toDocumentPaymentView(payment: Payment, today: ShopDay): ListRowProps {
  const isVoided = payment.voidedAt !== null;
  const tone = isVoided ? 'neutral' : TONE_BY_PAYMENT_KIND[payment.kind];
  return {
    icon: ICON_BY_PAY_METHOD[payment.method],
    tone,
    title: joinParts(
      payment.kind === 'refund' && t('payments.refund'),
      t(`common.payMethods.${payment.method}`),
    ),
    subtitle: joinParts(
      formatRelativeDateTime(payment.at, today),
      isVoided && t('accounts.voided'),
    ),
    value: formatAmount(getReceivedAmount(payment)),
    valueColor: tone,
  };
}

export function toPayMethodOption(method: PayMethod): Option<PayMethod> {
  return {
    value: method,
    label: t(`common.payMethods.${method}`),
    icon: ICON_BY_PAY_METHOD[method],
  };
}

/** Words the `balance` that a customer will have once the open form is saved. */
export function formatResultingBalance(balance: number): string {
  const amount = formatAmount(Math.abs(balance));
  if (balance > 0) return t('payments.resultingBalance.debt', { amount });
  if (balance < 0) return t('payments.resultingBalance.advance', { amount });
  return t('payments.resultingBalance.settled');
}
