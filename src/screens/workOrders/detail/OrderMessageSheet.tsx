import type { ReactNode } from 'react';
import { useShop } from '../../../store/shopContext';
import { useAccountBalance } from '../../accounts/useAccountBalance';
import { listOrderMessages } from '../../messages/message.view';
import { MessageSheet } from '../../messages/MessageSheet';
import type { OrderSheetProps } from '../orderProps';

export function OrderMessageSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const { business } = useShop();
  const account = useAccountBalance(order.customer);
  return (
    <MessageSheet
      customer={order.customer}
      messages={listOrderMessages(order, account, business.name)}
      onClose={onClose}
    />
  );
}
