import type { ReactNode } from 'react';
import { Text } from '../../../components/common';
import { t } from '../../../i18n';
import type { OrderSheetProps } from '../orderProps';
import { ClosingSheet } from './ClosingSheet';

export function CancellationSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const hasStockParts = order.lines.some(({ stockItemId }) => stockItemId !== null);
  return (
    <ClosingSheet kind="cancellation" order={order} onClose={onClose}>
      <Text color="textSecondary">
        {t(`workOrders.cancellation.${hasStockParts ? 'restockMessage' : 'message'}`)}
      </Text>
    </ClosingSheet>
  );
}
