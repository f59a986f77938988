import type { PayMethod } from '@tezgah/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Split from 'lucide-react-native/icons/split';
import type { IconSource } from '../../components/common';
import type { Option } from '../../components/forms';
import { t } from '../../i18n';
import { formatAmount } from '../../i18n/format';

export const ICON_BY_PAY_METHOD: Record<PayMethod, IconSource> = {
  cash: Banknote,
  card: CreditCard,
  transfer: Landmark,
  account: NotebookPen,
  mixed: Split,
};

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
