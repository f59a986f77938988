import { countOutbox } from '../../database/queries/outbox.queries';
import { listQueuedChanges } from '../../database/queries/queuedChange.queries';
import { dataApi, definePagedQuery, defineQuery } from '../dataApi';

export const { useOutboxCountsQuery, useQueuedChangesInfiniteQuery } = dataApi.injectEndpoints({
  endpoints: (build) => ({
    outboxCounts: build.query(defineQuery(countOutbox, ['outbox'])),
    queuedChanges: build.infiniteQuery(definePagedQuery(listQueuedChanges, ['outbox'])),
  }),
});
