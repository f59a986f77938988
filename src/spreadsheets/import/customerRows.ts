import { t } from '../../i18n';
import type { ImportedCustomer } from './importRecord';
import { findColumn } from './mapping';
import { parseAmountCell, refuseNegative } from './numberCells';
import type { RowReader } from './rowReader';
import { toCellText } from './table';
import {
  parseEmailCell,
  parseNameCell,
  parseNoteCell,
  parsePhoneCell,
  parseTaxIdCell,
} from './textCells';

/** A file gives the balance, or the debit and credit that it is the difference of, or all three. */
function readOpeningBalance(row: RowReader): number {
  const balance = row.readField('balance', parseAmountCell);
  const credit = row.readField('credit', refuseNegative(parseAmountCell));
  const debit = row.readField('debit', credit ? refuseNegative(parseAmountCell) : parseAmountCell);
  if (debit === null && credit === null) return balance ?? 0;

  const difference = (debit ?? 0) - (credit ?? 0);
  if (!findColumn(row.mapping, 'debit')) {
    // On its own, "alacak" may be what the shop is owed or what it owes.
    if (credit) row.reportProblem('credit', t('spreadsheets.problems.creditAlone'));
  } else if (balance !== null && balance !== difference) {
    row.reportProblem('balance', t('spreadsheets.problems.balanceMismatch'));
  }
  return balance ?? difference;
}

/** Returns null if a required field is invalid. `row.problems` holds every problem. */
export function readCustomerRow(row: RowReader): ImportedCustomer | null {
  const surname = row.readField('surname', parseNameCell) ?? '';
  const name = row.readField('name', (cell) => parseNameCell(`${toCellText(cell)} ${surname}`));
  const phone = row.readField('phone', parsePhoneCell);
  const openingBalance = readOpeningBalance(row);
  const details = {
    taxIdOrNationalId: row.readField('taxId', parseTaxIdCell),
    taxOffice: row.readField('taxOffice', parseNameCell),
    email: row.readField('email', parseEmailCell),
    address: row.readField('address', parseNoteCell),
    district: row.readField('district', parseNameCell),
    city: row.readField('city', parseNameCell),
    note: row.readField('note', parseNoteCell),
  };
  if (name === null || phone === null) return null;
  return { kind: 'customers', input: { name, phone, ...details }, openingBalance };
}
