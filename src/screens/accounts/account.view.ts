import {
  getBalanceWithoutDeposits,
  getDepositOffset,
  getReceivedAmount,
  sumBy,
  toShopDay,
  type AccountBalance,
  type ShopDay,
} from '@tezgah/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Undo from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ListRowProps } from '../../components/list';
import type { AccountSummary, LedgerRow } from '../../database/queries/ledger.queries';
import type { PaymentRow } from '../../database/queries/payment.queries';
import { t } from '../../i18n';
import {
  formatAmount,
  formatDocumentTitle,
  formatLedgerEntry,
  formatPaymentTitle,
  formatRelativeDateTime,
  formatRelativeDay,
  formatSignedAmount,
  joinParts,
  truncateNote,
} from '../../i18n/format';
import type { ColorName } from '../../theme';
import { getBalanceBadge } from '../customers/customer.view';
import { toVoidedRowView } from '../entries/entry.view';
import { ICON_BY_PAY_METHOD, TONE_BY_PAYMENT_KIND } from '../payments/payment.view';

interface BalanceView {
  label: string;
  amount: string;
  color: ColorName;
}

export function toBalanceView(balance: number): BalanceView {
  const amount = formatAmount(Math.abs(balance));
  if (balance > 0) return { label: t('accounts.balance.debt'), amount, color: 'accent' };
  if (balance < 0) return { label: t('accounts.balance.advance'), amount, color: 'success' };
  return { label: t('accounts.balance.settled'), amount, color: 'textPrimary' };
}

/**
 * Splits the balance into what it is without the open deposits, and those deposits:
 * `₺300,00 veresiye − ₺500,00 kapora`. Returns null when no open order has a deposit.
 */
export function formatBalanceBreakdown(account: AccountBalance): string | null {
  if (account.openDepositTotal === 0) return null;
  const balance = getBalanceWithoutDeposits(account);
  if (balance === 0) return t('accounts.breakdown.depositOnly');
  return t(balance > 0 ? 'accounts.breakdown.onAccount' : 'accounts.breakdown.overpaid', {
    amount: formatAmount(Math.abs(balance)),
    deposit: formatAmount(account.openDepositTotal),
  });
}

/** Follows `balanceText`, which words the balance of `account`, with its breakdown if it has one. */
export function appendBreakdown(balanceText: string, account: AccountBalance): string {
  const breakdown = formatBalanceBreakdown(account);
  return breakdown ? `${balanceText}\n${breakdown}` : balanceText;
}

/** `Ayla Kaya · ₺1.500,00 borç`, where `label` is a name or a phone number. */
export function formatAccountLine(label: string, account: AccountBalance): string {
  return appendBreakdown(joinParts(label, getBalanceBadge(account.balance)?.label), account);
}

/** Shows how `totalOwed` is net of deposits; null when no deposit offsets a debt. */
export function formatTotalOwedBreakdown(
  totalOwed: number,
  depositAccounts: AccountBalance[],
): string | null {
  const offset = sumBy(depositAccounts, getDepositOffset);
  if (offset === 0) return null;
  return t('accounts.breakdown.totalOwed', {
    amount: formatAmount(totalOwed + offset),
    deposit: formatAmount(offset),
    totalOwed: formatAmount(totalOwed),
  });
}

export function formatLastPayment({ lastPaymentAt }: AccountSummary, today: ShopDay): string {
  if (!lastPaymentAt) return t('accounts.balance.noPayment');
  return t('accounts.balance.lastPayment', {
    day: formatRelativeDay(toShopDay(lastPaymentAt), today),
  });
}

function getLedgerIcon(entry: LedgerRow): Pick<ListRowProps, 'icon' | 'tone'> {
  const { payment, refType } = entry;
  if (entry.reversalOfId) return { icon: Undo, tone: 'neutral' };
  if (payment) {
    return { icon: ICON_BY_PAY_METHOD[payment.method], tone: TONE_BY_PAYMENT_KIND[payment.kind] };
  }
  if (refType === 'manual') return { icon: NotebookPen, tone: 'info' };
  return { icon: refType === 'sale' ? ShoppingBag : Wrench, tone: 'accent' };
}

export function toLedgerRowView(entry: LedgerRow, today: ShopDay): ListRowProps {
  const row: ListRowProps = {
    ...getLedgerIcon(entry),
    title: formatLedgerEntry(entry),
    subtitle: joinParts(formatRelativeDateTime(entry.at, today), truncateNote(entry.note)),
    value: formatSignedAmount(entry.amount),
    valueColor: entry.amount < 0 ? 'success' : 'textPrimary',
    valueCaption: getBalanceBadge(entry.balance)?.label ?? formatAmount(0),
  };
  return entry.isVoided ? toVoidedRowView(row) : row;
}

/** Names the sale or work order that `payment` belongs to; null for one on the account alone. */
export function formatPaymentDocument(payment: PaymentRow): string | null {
  if (payment.saleId) return formatDocumentTitle('sale', payment.documentNumber);
  return payment.workOrderId ? formatDocumentTitle('work_order', payment.documentNumber) : null;
}

export function toPaymentRowView(payment: PaymentRow, today: ShopDay): ListRowProps {
  const tone = TONE_BY_PAYMENT_KIND[payment.kind];
  const row: ListRowProps = {
    icon: ICON_BY_PAY_METHOD[payment.method],
    tone,
    title: formatPaymentTitle(payment),
    subtitle: joinParts(formatRelativeDateTime(payment.at, today), truncateNote(payment.note)),
    value: formatAmount(getReceivedAmount(payment)),
    valueColor: tone,
    valueCaption: formatPaymentDocument(payment) ?? undefined,
  };
  return payment.voidedAt ? toVoidedRowView(row) : row;
}
