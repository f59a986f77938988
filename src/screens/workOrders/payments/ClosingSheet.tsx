import Undo from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSheet, TileField } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { PaymentMethodField } from '../../payments/PaymentMethodField';
import { formatOrderReference } from '../detail/workOrderDetail.view';
import type { OrderSheetProps } from '../orderProps';
import { getSurplus, type ClosingKind } from './settlement.model';
import { formatClosingAction } from './settlement.view';
import { useClosingForm } from './useClosingForm';

interface ClosingSheetProps extends OrderSheetProps {
  kind: ClosingKind;
  /** Says what closing the order will do. */
  children: ReactNode;
}

/** Closes an order that has nothing to collect, and asks what becomes of any surplus. */
export function ClosingSheet({ order, kind, children, onClose }: ClosingSheetProps): ReactNode {
  const form = useClosingForm(order, kind, onClose);
  const { control } = form;
  const surplus = getSurplus(order, kind);
  const isRefunded = useWatch({ control, name: 'disposition' }) === 'refund' && surplus > 0;
  return (
    <FormSheet
      title={t(`workOrders.${kind}.title`)}
      subtitle={formatOrderReference(order)}
      form={form}
      submitButton={{
        label: formatClosingAction(kind, isRefunded ? surplus : 0),
        variant: kind === 'cancellation' ? 'danger' : 'primary',
      }}
      secondaryButton={{ label: t('workOrders.keepOpen'), onPress: onClose }}
      onClose={onClose}
    >
      {children}
      {surplus > 0 && (
        <TileField
          control={control}
          name="disposition"
          label={t(`workOrders.${kind}.surplus`, { amount: formatAmount(surplus) })}
          hint={isRefunded ? undefined : t('workOrders.surplus.advanceHint')}
          options={[
            { value: 'refund', label: t('workOrders.surplus.refund'), icon: Undo },
            { value: 'advance', label: t('workOrders.surplus.advance'), icon: Wallet },
          ]}
        />
      )}
      {isRefunded && (
        <PaymentMethodField
          control={control}
          name="method"
          label={t('workOrders.surplus.method')}
        />
      )}
    </FormSheet>
  );
}
