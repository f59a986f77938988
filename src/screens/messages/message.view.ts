import {
  getAmountDue,
  getBalanceWithoutDeposits,
  getWorkOrderCode,
  isOpenStatus,
  type AccountBalance,
  type Customer,
} from '@tezgah/domain';
import type { WorkOrderAggregate } from '../../database/queries/workOrderDetail.queries';
import { t } from '../../i18n';
import { formatAmount, formatShortDeviceName } from '../../i18n/format';

export interface PreparedMessage {
  kind: 'received' | 'estimate' | 'ready' | 'debt';
  text: string;
}

function composeText(customer: Customer, shopName: string, ...lines: (string | null)[]): string {
  return [t('messages.greeting', { name: customer.name }), ...lines, shopName]
    .filter(Boolean)
    .join('\n');
}

/** Returns the reminder of what is on `account`, if anything is. Open deposits do not lower it. */
export function listDebtMessages(
  customer: Customer,
  account: AccountBalance,
  shopName: string,
): PreparedMessage[] {
  const balance = getBalanceWithoutDeposits(account);
  if (balance <= 0) return [];
  const body = t(
    account.openDepositTotal > 0 ? 'messages.debt.textWithDeposit' : 'messages.debt.text',
    {
      amount: formatAmount(balance),
      deposit: formatAmount(account.openDepositTotal),
    },
  );
  return [{ kind: 'debt', text: composeText(customer, shopName, body) }];
}

/** Lists the messages that are true of `order`, the most likely one first. */
export function listOrderMessages(
  order: WorkOrderAggregate,
  account: AccountBalance,
  shopName: string,
): PreparedMessage[] {
  const { status, customer, trackingUrl } = order;
  const debtMessages = listDebtMessages(customer, account, shopName);
  if (!isOpenStatus(status)) return debtMessages;

  // Once the order has lines, their total is what the customer is asked to approve.
  const price = order.total || order.estimate;
  const amountDue = getAmountDue(order);

  function createMessage(
    kind: 'received' | 'estimate' | 'ready',
    detail: string | null = null,
  ): PreparedMessage {
    const body = t(`messages.${kind}.text`, {
      device: formatShortDeviceName(order.device),
      code: getWorkOrderCode(order.id),
      amount: formatAmount(price ?? 0),
    });
    const link = trackingUrl && t('messages.tracking', { url: trackingUrl });
    return { kind, text: composeText(customer, shopName, body, detail, link) };
  }

  if (status === 'ready') {
    const detail =
      amountDue > 0 ? t('messages.amountDue', { amount: formatAmount(amountDue) }) : null;
    return [createMessage('ready', detail), ...debtMessages];
  }
  const estimateMessages = price ? [createMessage('estimate')] : [];
  return status === 'received'
    ? [createMessage('received'), ...estimateMessages, ...debtMessages]
    : [...estimateMessages, createMessage('received'), ...debtMessages];
}
