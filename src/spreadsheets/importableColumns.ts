/** The columns that the export and the templates write, and that the import reads back. */
import type { Customer, StockItem } from '@tezgah/domain';
import { t } from '../i18n';
import { formatPhone } from '../i18n/format';
import { defineColumn, type Column } from './workbook';

export function defineCustomerColumns(): Column<Customer>[] {
  return [
    defineColumn(t('spreadsheets.fields.name'), 'text', (row) => row.name),
    defineColumn(t('spreadsheets.fields.phone'), 'text', (row) => formatPhone(row.phone)),
    defineColumn(t('spreadsheets.fields.balance'), 'money', (row) => row.balance),
    defineColumn(t('spreadsheets.fields.taxId'), 'text', (row) => row.taxIdOrNationalId),
    defineColumn(t('spreadsheets.fields.taxOffice'), 'text', (row) => row.taxOffice),
    defineColumn(t('spreadsheets.fields.email'), 'text', (row) => row.email),
    defineColumn(t('spreadsheets.fields.address'), 'text', (row) => row.address),
    defineColumn(t('spreadsheets.fields.district'), 'text', (row) => row.district),
    defineColumn(t('spreadsheets.fields.city'), 'text', (row) => row.city),
    defineColumn(t('spreadsheets.fields.note'), 'text', (row) => row.note),
  ];
}

export function defineStockItemColumns(): Column<StockItem>[] {
  return [
    defineColumn(t('spreadsheets.fields.itemName'), 'text', (row) => row.name),
    defineColumn(t('spreadsheets.fields.barcode'), 'text', (row) => row.barcode),
    defineColumn(t('spreadsheets.fields.buyPrice'), 'money', (row) => row.buyPrice),
    defineColumn(t('spreadsheets.fields.sellPrice'), 'money', (row) => row.sellPrice),
    defineColumn(t('spreadsheets.fields.priceIncludesVat'), 'yesNo', (row) => row.priceIncludesVat),
    defineColumn(t('spreadsheets.fields.vatRate'), 'number', (row) => row.vatRate),
    defineColumn(t('spreadsheets.fields.qty'), 'quantity', (row) => row.qty),
    defineColumn(t('spreadsheets.fields.minQty'), 'quantity', (row) => row.minQty),
  ];
}
