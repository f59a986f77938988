import {
  getBalanceWithoutDeposits,
  sumBy,
  toShopDay,
  type AccountBalance,
  type HtmlContent,
  type ShopDay,
} from '@tezgah/domain';
import type { StatementRecords } from '../database/queries/document.queries';
import { t } from '../i18n';
import { formatAmount, formatDay, formatLedgerEntry } from '../i18n/format';
import type { PrintableDocument } from '../platform/printer';
import { createA4Document } from './a4Document';
import type { DocumentContext } from './documentContext';
import { toCustomerParty } from './parties';
import {
  renderFacts,
  renderFooter,
  renderHeading,
  renderParties,
  renderSection,
  renderTable,
  renderTotals,
} from './parts';

interface StatementRow {
  day: ShopDay | null;
  title: string;
  amount: number;
  balance: number;
}

/** An entry's note is internal, so a row has only its title. */
function toStatementRows({ customer, entries }: StatementRecords): StatementRow[] {
  const rows = entries.map((entry) => ({
    day: toShopDay(entry.at),
    title: formatLedgerEntry(entry),
    amount: entry.amount,
    balance: entry.balance,
  }));
  const earlierBalance = customer.balance - sumBy(entries, (entry) => entry.amount);
  if (earlierBalance === 0) return rows;
  const title = t('documents.statement.broughtForward');
  return [{ day: null, title, amount: earlierBalance, balance: earlierBalance }, ...rows];
}

function renderRows(rows: StatementRow[]): HtmlContent {
  if (rows.length === 0) return t('documents.statement.noEntries');
  return renderTable<StatementRow>(
    [
      {
        header: t('documents.date'),
        kind: 'compact',
        renderCell: ({ day }) => day && formatDay(day),
      },
      { header: t('lines.form.description'), kind: 'text', renderCell: ({ title }) => title },
      {
        header: t('documents.statement.debit'),
        kind: 'number',
        renderCell: ({ amount }) => amount > 0 && formatAmount(amount),
      },
      {
        header: t('documents.statement.credit'),
        kind: 'number',
        renderCell: ({ amount }) => amount < 0 && formatAmount(-amount),
      },
      {
        header: t('documents.statement.balance'),
        kind: 'number',
        renderCell: ({ balance }) => formatAmount(balance),
      },
    ],
    rows,
  );
}

/** Splits a balance that credits the deposits of open orders. */
function renderBreakdown(account: AccountBalance): HtmlContent {
  if (account.openDepositTotal === 0) return null;
  const balance = getBalanceWithoutDeposits(account);
  return [
    renderHeading(t('documents.statement.breakdown')),
    renderFacts([
      {
        label: t(balance < 0 ? 'documents.statement.overpaid' : 'documents.statement.onAccount'),
        value: formatAmount(Math.abs(balance)),
      },
      {
        label: t('documents.statement.openDeposits'),
        value: formatAmount(balance > 0 ? -account.openDepositTotal : account.openDepositTotal),
      },
    ]),
  ];
}

export function createStatement(
  records: StatementRecords,
  { business, today }: DocumentContext,
): PrintableDocument {
  const { customer, openDepositTotal } = records;
  const rows = toStatementRows(records);
  const totalDebit = sumBy(rows, ({ amount }) => Math.max(amount, 0));
  const totalCredit = sumBy(rows, ({ amount }) => Math.max(-amount, 0));
  const balance = {
    label: t(customer.balance < 0 ? 'documents.statement.advance' : 'documents.statement.debt'),
    value: formatAmount(Math.abs(customer.balance)),
  };
  return createA4Document({
    business,
    title: t('documents.statement.title'),
    reference: customer.name,
    facts: [{ label: t('documents.date'), value: formatDay(today) }, balance],
    content: [
      renderParties([toCustomerParty(customer)]),
      renderSection(t('documents.statement.entries'), renderRows(rows)),
      renderTotals(
        [
          { label: t('documents.statement.totalDebit'), value: formatAmount(totalDebit) },
          { label: t('documents.statement.totalCredit'), value: formatAmount(totalCredit) },
          { ...balance, style: 'emphasis' },
        ],
        renderBreakdown({ balance: customer.balance, openDepositTotal }),
      ),
      renderFooter(t('documents.notInvoice')),
    ],
  });
}
