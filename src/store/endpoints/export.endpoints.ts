import { countRecords } from '../../database/queries/export.queries';
import { TABLE_NAMES } from '../../database/recordTables';
import { dataApi, defineQuery } from '../dataApi';

export const { useExportRecordCountsQuery } = dataApi.injectEndpoints({
  endpoints: (build) => ({
    exportRecordCounts: build.query(defineQuery(countRecords, TABLE_NAMES)),
  }),
});
