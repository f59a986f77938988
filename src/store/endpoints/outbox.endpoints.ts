import { countOutbox, listOutbox } from '../../database/queries/outbox.queries';
import { dataApi, definePagedQuery, defineQuery } from '../dataApi';

export const { useOutboxCountsQuery, useOutboxInfiniteQuery } = dataApi.injectEndpoints({
  endpoints: (build) => ({
    outboxCounts: build.query(defineQuery(countOutbox, ['outbox'])),
    outbox: build.infiniteQuery(definePagedQuery(listOutbox, ['outbox'])),
  }),
});
