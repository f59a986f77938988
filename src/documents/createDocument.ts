import type { Executor } from '../database/database';
import {
  getSaleReceiptRecords,
  getServiceReportRecords,
  getStatementRecords,
} from '../database/queries/document.queries';
import type { PrintableDocument } from '../platform/printer';
import type { DocumentContext } from './documentContext';
import { createSaleReceipt } from './saleReceipt';
import { createServiceReport } from './serviceReport';
import { createStatement } from './statement';

export type DocumentKind = 'serviceReport' | 'saleReceipt' | 'statement';

/** Creates the document of the work order, sale or customer `id`. */
export async function createDocument(
  executor: Executor,
  kind: DocumentKind,
  id: string,
  context: DocumentContext,
): Promise<PrintableDocument> {
  switch (kind) {
    case 'serviceReport':
      return createServiceReport(await getServiceReportRecords(executor, id), context);
    case 'saleReceipt':
      return createSaleReceipt(await getSaleReceiptRecords(executor, id), context);
    case 'statement':
      return createStatement(await getStatementRecords(executor, id), context);
  }
}
