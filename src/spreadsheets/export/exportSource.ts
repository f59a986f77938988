import type {
  RecordLists,
  ReferenceByTable,
  ReferencedTable,
  References,
} from '../../database/queries/export.queries';
import { formatDocumentTitle } from '../../i18n/format';

/** One page of one table's records, with the look-ups that make their references readable. */
export class ExportSource {
  constructor(
    readonly records: RecordLists,
    private readonly references: References,
  ) {}

  /** `id` must come from a field that `REFERENCED_TABLES` lists for `table`. */
  findRecord<Table extends ReferencedTable>(
    table: Table,
    id: string | null,
  ): ReferenceByTable[Table] | undefined {
    return id === null ? undefined : this.references[table]?.get(id);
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
}
