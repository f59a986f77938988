import {
  countStockItems,
  findStockItem,
  findStockItemByBarcode,
  listStockItems,
  listStockShortages,
} from '../../database/queries/stock.queries';
import { dataApi, definePagedQuery, defineQuery } from '../dataApi';

export const {
  useStockItemsInfiniteQuery,
  useStockCountsQuery,
  useStockItemQuery,
  useLazyStockItemByBarcodeQuery,
  useLazyStockShortagesQuery,
} = dataApi.injectEndpoints({
  endpoints: (build) => ({
    stockItems: build.infiniteQuery(definePagedQuery(listStockItems, ['stockItems'])),
    stockCounts: build.query(defineQuery(countStockItems, ['stockItems'])),
    stockItem: build.query(defineQuery(findStockItem, ['stockItems'])),
    stockItemByBarcode: build.query(defineQuery(findStockItemByBarcode, ['stockItems'])),
    stockShortages: build.query(defineQuery(listStockShortages, ['stockItems'])),
  }),
});
