import {
  getCashBox,
  getCashChange,
  getCashDaySummary,
  listCashCategories,
  listDayCloses,
} from '../../database/queries/cash.queries';
import { listCashMoves } from '../../database/queries/cashMoveList.queries';
import { dataApi, definePagedQuery, defineQuery } from '../dataApi';

export const {
  useCashBoxQuery,
  useCashChangeQuery,
  useCashMovesInfiniteQuery,
  useCashCategoriesQuery,
  useCashDaySummaryQuery,
  useDayClosesInfiniteQuery,
} = dataApi.injectEndpoints({
  endpoints: (build) => ({
    cashBox: build.query(defineQuery(getCashBox, ['cashBoxes'])),
    cashChange: build.query(defineQuery(getCashChange, ['cashMoves'])),
    cashMoves: build.infiniteQuery(
      definePagedQuery(listCashMoves, [
        'cashMoves',
        'cashBoxes',
        'payments',
        'customers',
        'sales',
        'workOrders',
        'stockMoves',
        'stockItems',
        'dayCloses',
      ]),
    ),
    cashCategories: build.query(defineQuery(listCashCategories, ['cashCategories'])),
    cashDaySummary: build.query(
      defineQuery(getCashDaySummary, ['cashMoves', 'cashBoxes', 'dayCloses']),
    ),
    dayCloses: build.infiniteQuery(definePagedQuery(listDayCloses, ['dayCloses'])),
  }),
});
