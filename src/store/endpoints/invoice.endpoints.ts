import {
  findDocumentInvoice,
  findSourceDocument,
  listInvoices,
} from '../../database/queries/invoice.queries';
import { dataApi, definePagedQuery, defineQuery } from '../dataApi';

export const { useInvoicesInfiniteQuery, useLiveInvoiceQuery, useInvoiceSourceQuery } =
  dataApi.injectEndpoints({
    endpoints: (build) => ({
      invoices: build.infiniteQuery(definePagedQuery(listInvoices, ['invoices', 'customers'])),
      liveInvoice: build.query(defineQuery(findDocumentInvoice, ['invoices'])),
      invoiceSource: build.query(
        defineQuery(findSourceDocument, ['sales', 'workOrders', 'lines', 'customers']),
      ),
    }),
  });
