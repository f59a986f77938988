import type { Payment } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { Button, Column, Text } from '../../components/common';
import { ListRow } from '../../components/list';
import { t } from '../../i18n';
import { useShop } from '../../store/shopContext';
import { toDocumentPaymentView } from './payment.view';
import { useVoidPayment } from './useVoidPayment';

/** A payment or refund of a document, with a void button for a member who may void it. */
export function DocumentPaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { value, valueColor, ...rowProps } = toDocumentPaymentView(payment, useShop().today);
  const { canVoidPayment, voidPayment } = useVoidPayment();
  const isVoided = payment.voidedAt !== null;
  const amountColumn = (
    <Column align="flex-end">
      <Text variant="rowTitle" color={valueColor} isStruckThrough={isVoided} isNumeric>
        {value}
      </Text>
      {canVoidPayment(payment) && (
        <Button
          variant="text"
          size="inline"
          label={t('payments.void.shortAction')}
          accessibleLabel={`${t(`payments.void.${payment.kind}.action`)}: ${value}`}
          onPress={() => voidPayment(payment)}
          isWriteAction
        />
      )}
    </Column>
  );
  return <ListRow {...rowProps} trailing={amountColumn} />;
}
