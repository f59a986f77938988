import { findSaleDetail, listFrequentlySoldItems } from '../../database/queries/sale.queries';
import { countCustomerSales, countSales, listSales } from '../../database/queries/saleList.queries';
import { dataApi, definePagedQuery, defineQuery } from '../dataApi';

export const {
  useSalesInfiniteQuery,
  useSaleCountsQuery,
  useCustomerSaleCountQuery,
  useSaleDetailQuery,
  useFrequentlySoldItemsQuery,
} = dataApi.injectEndpoints({
  endpoints: (build) => ({
    sales: build.infiniteQuery(
      definePagedQuery(listSales, ['sales', 'customers', 'lines', 'stockItems', 'stockMoves']),
    ),
    saleCounts: build.query(defineQuery(countSales, ['sales'])),
    customerSaleCount: build.query(defineQuery(countCustomerSales, ['sales'])),
    saleDetail: build.query(
      defineQuery(findSaleDetail, ['sales', 'customers', 'lines', 'payments', 'saleReturns']),
    ),
    frequentlySoldItems: build.query(
      defineQuery(listFrequentlySoldItems, ['sales', 'lines', 'stockItems']),
    ),
  }),
});
