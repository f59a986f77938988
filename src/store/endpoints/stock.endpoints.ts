import {
  countStockItems,
  findStockItem,
  findStockItemByBarcode,
  listStockItems,
  listStockShortages,
} from '../../database/queries/stock.queries';
import { listStockMoves } from '../../database/queries/stockMove.queries';
import { dataApi, definePagedQuery, defineQuery } from '../dataApi';

export const {
  useStockItemsInfiniteQuery,
  useStockCountsQuery,
  useStockItemQuery,
  useLazyStockItemByBarcodeQuery,
  useLazyStockShortagesQuery,
  useStockMovesInfiniteQuery,
} = dataApi.injectEndpoints({
  endpoints: (build) => ({
    stockItems: build.infiniteQuery(definePagedQuery(listStockItems, ['stockItems'])),
    stockCounts: build.query(defineQuery(countStockItems, ['stockItems'])),
    stockItem: build.query(defineQuery(findStockItem, ['stockItems'])),
    stockItemByBarcode: build.query(defineQuery(findStockItemByBarcode, ['stockItems'])),
    stockShortages: build.query(defineQuery(listStockShortages, ['stockItems'])),
    stockMoves: build.infiniteQuery(
      definePagedQuery(listStockMoves, [
        'stockMoves',
        'stockItems',
        'sales',
        'workOrders',
        'cashMoves',
      ]),
    ),
  }),
});
