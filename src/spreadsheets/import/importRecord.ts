import {
  foldText,
  toBarcodeKey,
  type Customer,
  type MutationDraft,
  type OptionalCustomerDetails,
  type StockItem,
} from '@tezgah/domain';
import type { Executor } from '../../database/database';
import {
  listCustomerIdentities,
  listStockItemIdentities,
} from '../../database/queries/import.queries';
import type { ImportKind } from './headers';

export interface ImportedCustomer {
  kind: 'customers';
  input: Pick<Customer, 'name' | 'phone'> & OptionalCustomerDetails;
  openingBalance: number;
}

export interface ImportedStockItem {
  kind: 'stock';
  input: Omit<StockItem, 'id' | 'barcodeKey' | 'updatedAt' | 'deleted'>;
}

/** What one valid row holds. */
export type ImportRecord = ImportedCustomer | ImportedStockItem;

export type RecordPredicate = (record: ImportRecord) => boolean;

function toNameKey(name: string): string {
  return foldText(name).replace(/\s+/g, ' ');
}

/** Customers may share a phone number, so the name is part of the key. */
function toCustomerKey({ name, phone }: Pick<Customer, 'name' | 'phone'>): string {
  return `${phone} ${toNameKey(name)}`;
}

/** Rows with equal keys describe the same customer or item. */
export function getRecordKey({ kind, input }: ImportRecord): string {
  if (kind === 'customers') return toCustomerKey(input);
  return input.barcode ? `barcode ${toBarcodeKey(input.barcode)}` : `name ${toNameKey(input.name)}`;
}

/** Returns a predicate for the records of `kind` that the shop already has. */
export async function loadExistencePredicate(
  executor: Executor,
  kind: ImportKind,
): Promise<RecordPredicate> {
  if (kind === 'customers') {
    const keys = new Set((await listCustomerIdentities(executor)).map(toCustomerKey));
    return (record) => keys.has(getRecordKey(record));
  }

  const items = await listStockItemIdentities(executor);
  const barcodeKeys = new Set(items.map((item) => item.barcodeKey));
  const names = new Set(items.map((item) => toNameKey(item.name)));
  const namesWithoutBarcode = new Set(
    items.filter((item) => !item.barcodeKey).map((item) => toNameKey(item.name)),
  );
  // Barcodes decide where the row and the item both have one; otherwise names do.
  return (record) => {
    const name = toNameKey(record.input.name);
    const barcode = record.kind === 'stock' && record.input.barcode;
    if (!barcode) return names.has(name);
    return barcodeKeys.has(toBarcodeKey(barcode)) || namesWithoutBarcode.has(name);
  };
}

export function toMutationDrafts(record: ImportRecord, createId: () => string): MutationDraft[] {
  const id = createId();
  if (record.kind === 'stock') return [{ name: 'createStockItem', input: { id, ...record.input } }];

  const creation: MutationDraft = { name: 'createCustomer', input: { id, ...record.input } };
  if (record.openingBalance === 0) return [creation];
  const entry = {
    id: createId(),
    customerId: id,
    amount: record.openingBalance,
    isOpeningBalance: true,
  };
  return [creation, { name: 'addLedgerEntry', input: entry }];
}
