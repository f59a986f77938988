import { listArchives } from '../../sync/archives';
import { dataApi, defineServiceQuery } from '../dataApi';

export const { useArchivesQuery } = dataApi.injectEndpoints({
  endpoints: (build) => ({
    archives: build.query(
      defineServiceQuery(async (_services, businessId: string) =>
        (await listArchives()).filter((archive) => archive.businessId === businessId),
      ),
    ),
  }),
});
