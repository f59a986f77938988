import { getCashBox, getCashChange } from '../../database/queries/cash.queries';
import { dataApi, defineQuery } from '../dataApi';

export const { useCashBoxQuery, useCashChangeQuery } = dataApi.injectEndpoints({
  endpoints: (build) => ({
    cashBox: build.query(defineQuery(getCashBox, ['cashBoxes'])),
    cashChange: build.query(defineQuery(getCashChange, ['cashMoves'])),
  }),
});
