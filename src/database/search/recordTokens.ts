import { getWorkOrderCode, type RecordByTable, type TableName } from '@tezgah/domain';
import { getCodeTokens, getTextTokens } from './searchTerms';

function getNumberTokens({ number }: { number: number | null }): string[] {
  return number === null ? [] : [String(number)];
}

/** The searchable tables, each with the tokens by which its records are found. */
export const TOKENIZERS: { [Table in TableName]?: (record: RecordByTable[Table]) => string[] } = {
  customers: ({ name, phone }) => [...getTextTokens(name), ...getCodeTokens(phone)],
  devices: ({ brand, model, serial }) => [
    ...getTextTokens(`${brand} ${model} ${serial ?? ''}`),
    ...getCodeTokens(serial ?? ''),
  ],
  workOrders: (order) => [...getNumberTokens(order), getWorkOrderCode(order.id).toLowerCase()],
  stockItems: ({ name, barcode }) => [
    ...getTextTokens(`${name} ${barcode ?? ''}`),
    ...getCodeTokens(barcode ?? ''),
  ],
  sales: getNumberTokens,
  // The last nine digits of an invoice number are its position in the series.
  invoices: ({ number, customerSnapshot: { name, taxId } }) =>
    getTextTokens(`${name} ${taxId} ${number ?? ''} ${number?.slice(-9) ?? ''}`),
};
