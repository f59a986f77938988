import type { Executor } from '../database/database';
import { getStatementRecords } from '../database/queries/document.queries';
import { findSaleDetail } from '../database/queries/sale.queries';
import { findWorkOrderAggregate } from '../database/queries/workOrderDetail.queries';
import { AppError } from '../errors';
import type { PrintableDocument } from '../platform/printer';
import type { DocumentContext } from './documentContext';
import { createSaleReceipt } from './saleReceipt';
import { createServiceReport } from './serviceReport';
import { createStatement } from './statement';

export type DocumentKind = 'serviceReport' | 'saleReceipt' | 'statement';

function requireFound<Found>(record: Found | null, id: string): Found {
  if (record === null) throw new AppError('not_found', `no record has id ${id}`);
  return record;
}

/** Creates the document of the work order, sale or customer `id`. */
export async function createDocument(
  executor: Executor,
  kind: DocumentKind,
  id: string,
  context: DocumentContext,
): Promise<PrintableDocument> {
  switch (kind) {
    case 'serviceReport':
      return createServiceReport(
        requireFound(await findWorkOrderAggregate(executor, id), id),
        context,
      );
    case 'saleReceipt':
      return createSaleReceipt(requireFound(await findSaleDetail(executor, id), id), context);
    case 'statement':
      return createStatement(await getStatementRecords(executor, id), context);
  }
}
