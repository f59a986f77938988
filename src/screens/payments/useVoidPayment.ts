import { canVoidEntry, type Payment } from '@tezgah/domain';
import { t } from '../../i18n';
import { formatAmount } from '../../i18n/format';
import { useShop } from '../../store/shopContext';
import { useConfirmedSave } from '../useConfirmedSave';

interface PaymentVoiding {
  canVoidPayment: (payment: Payment) => boolean;
  /** Asks once, then voids the payment or refund. */
  voidPayment: (payment: Payment) => void;
}

export function useVoidPayment(): PaymentVoiding {
  const { member, getNow } = useShop();
  const confirmAndSave = useConfirmedSave();
  return {
    canVoidPayment: (payment) =>
      payment.voidedAt === null &&
      payment.customerId !== null &&
      canVoidEntry(member, payment, getNow()),
    voidPayment: ({ id, kind, amount }) =>
      confirmAndSave({
        title: t(`payments.void.${kind}.title`, { amount: formatAmount(amount) }),
        message: t('payments.void.message'),
        confirmLabel: t(`payments.void.${kind}.action`),
        draft: { name: 'voidPayment', input: { id } },
        successMessage: t(`payments.void.${kind}.done`),
      }),
  };
}
