import { getReport } from '../../database/queries/report.queries';
import { dataApi, defineQuery } from '../dataApi';

export const { useReportQuery } = dataApi.injectEndpoints({
  endpoints: (build) => ({
    report: build.query(
      defineQuery(getReport, [
        'lines',
        'cashMoves',
        'sales',
        'workOrders',
        'stockItems',
        'members',
      ]),
    ),
  }),
});
