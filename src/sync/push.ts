import { MAX_PUSH_BYTES, MAX_PUSH_MUTATION_COUNT } from '@tezgah/domain';
import type { Schemas } from '../api/types';
import { listOutbox, storePushResults } from '../database/queries/outbox.queries';
import type { SyncContext } from './syncContext';

/** Returns a request with as many of the first `mutations` as fit in `MAX_PUSH_BYTES`. */
function createPushRequest(
  cursor: string,
  mutations: Schemas['Mutation'][],
): Schemas['PushRequest'] {
  const request = { cursor, mutations };
  const byteCount = new TextEncoder().encode(JSON.stringify(request)).length;
  if (byteCount <= MAX_PUSH_BYTES || mutations.length === 1) return request;
  return createPushRequest(cursor, mutations.slice(0, Math.ceil(mutations.length / 2)));
}

/**
 * Sends the pending mutations in order until none is left. A failed request changes nothing.
 * `cursor` names the history that they were made on; a server with another one refuses the push.
 */
export async function pushOutbox(
  { database, api, signal, onTablesChanged }: SyncContext,
  cursor: string,
): Promise<void> {
  const page = { limit: MAX_PUSH_MUTATION_COUNT, offset: 0 };
  for (;;) {
    const entries = await database.read((executor) => listOutbox(executor, 'pending', page));
    if (entries.length === 0) return;

    const body = createPushRequest(
      cursor,
      entries.map(({ mutation }) => mutation),
    );
    const { results } = await api.request('post', '/sync/push', { body, signal });
    await database.write((executor) => storePushResults(executor, results));
    onTablesChanged(['outbox']);
  }
}
