import type { ReactNode } from 'react';
import { useAccountSummaryQuery } from '../../../store/endpoints/ledger.endpoints';
import { useShop } from '../../../store/shopContext';
import { listOrderMessages } from '../../messages/message.view';
import { MessageSheet } from '../../messages/MessageSheet';
import type { OrderProps } from '../orderProps';

/** Its debt reminder leaves out the deposits of open orders, as a collection does. */
export function OrderMessageSheet({
  order,
  onClose,
}: OrderProps & { onClose: () => void }): ReactNode {
  const { business } = useShop();
  const { data: summary } = useAccountSummaryQuery(order.customerId);
  const customer = {
    ...order.customer,
    balance: summary?.balanceWithoutDeposits ?? order.customer.balance,
  };
  return (
    <MessageSheet
      customer={customer}
      messages={listOrderMessages({ ...order, customer }, business.name)}
      onClose={onClose}
    />
  );
}
