import {
  countOpenInvoices,
  findDocumentInvoice,
  findInvoice,
  findSourceDocument,
  listInvoices,
} from '../../database/queries/invoice.queries';
import { listInvoiceCandidates } from '../../database/queries/invoiceCandidate.queries';
import { dataApi, definePagedQuery, defineQuery, defineServiceQuery } from '../dataApi';

export const {
  useInvoicesInfiniteQuery,
  useOpenInvoiceCountsQuery,
  useInvoiceQuery,
  useLiveInvoiceQuery,
  useInvoiceSourceQuery,
  useInvoiceCandidatesQuery,
  useInvoiceSettingsQuery,
} = dataApi.injectEndpoints({
  endpoints: (build) => ({
    invoices: build.infiniteQuery(definePagedQuery(listInvoices, ['invoices', 'customers'])),
    openInvoiceCounts: build.query(defineQuery(countOpenInvoices, ['invoices'])),
    invoice: build.query(defineQuery(findInvoice, ['invoices'])),
    liveInvoice: build.query(defineQuery(findDocumentInvoice, ['invoices'])),
    invoiceSource: build.query(
      defineQuery(findSourceDocument, ['sales', 'workOrders', 'lines', 'customers']),
    ),
    invoiceCandidates: build.query(
      defineQuery(listInvoiceCandidates, ['sales', 'workOrders', 'customers', 'invoices']),
    ),
    invoiceSettings: build.query(
      defineServiceQuery(({ api }) => api.request('get', '/invoice-settings', {})),
    ),
  }),
});
