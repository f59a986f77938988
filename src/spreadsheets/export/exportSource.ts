import type { RecordByTable, TableName } from '@tezgah/domain';
import type { RecordLists } from '../../database/queries/export.queries';
import { formatDocumentTitle } from '../../i18n/format';

/** Every record of the shop, with the look-ups that make a reference readable. */
export class ExportSource {
  private readonly indexesByTable = new Map<TableName, Map<string, number>>();

  constructor(readonly records: RecordLists) {}

  findRecord<Table extends TableName>(
    table: Table,
    id: string | null,
  ): RecordByTable[Table] | undefined {
    const index = id === null ? undefined : this.getIndexes(table).get(id);
    return index === undefined ? undefined : this.records[table][index];
  }

  /** `İş emri #1048` or `Satış #312`, for the id of an order, a sale, a return or their payment. */
  formatDocument(id: string | null): string | null {
    const payment = this.findRecord('payments', id);
    if (payment) return this.formatDocument(payment.workOrderId ?? payment.saleId);
    const order = this.findRecord('workOrders', id);
    if (order) return formatDocumentTitle('work_order', order.number);
    const saleReturn = this.findRecord('saleReturns', id);
    const sale = this.findRecord('sales', saleReturn?.saleId ?? id);
    return sale ? formatDocumentTitle(saleReturn ? 'sale_return' : 'sale', sale.number) : null;
  }

  private getIndexes(table: TableName): Map<string, number> {
    const indexes =
      this.indexesByTable.get(table) ??
      new Map(this.records[table].map(({ id }, index) => [id, index]));
    this.indexesByTable.set(table, indexes);
    return indexes;
  }
}
