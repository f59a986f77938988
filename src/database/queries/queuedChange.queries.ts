import type { Executor } from '../database';
import type { Page } from '../page';
import { SqliteRecordReader } from '../recordReader';
import { listOutbox, type OutboxEntry } from './outbox.queries';

export interface QueuedChange extends OutboxEntry {
  /** The name of the customer or stock item that the change concerns. */
  subjectName: string | undefined;
  /** The number of the work order or sale that the change concerns. */
  documentNumber: number | null | undefined;
}

async function addSubject(reader: SqliteRecordReader, entry: OutboxEntry): Promise<QueuedChange> {
  const ids = Object.entries(entry.mutation.input)
    .filter(([field]) => field === 'id' || field.endsWith('Id'))
    .map(([, id]) => String(id));
  const [document] = [
    ...(await reader.getMany('workOrders', ids)),
    ...(await reader.getMany('sales', ids)),
  ];
  const [subject] = [
    ...(await reader.getMany('customers', [...ids, document?.customerId ?? ''])),
    ...(await reader.getMany('stockItems', ids)),
  ];
  return { ...entry, subjectName: subject?.name, documentNumber: document?.number };
}

export async function listQueuedChanges(
  executor: Executor,
  state: 'pending' | 'rejected',
  page: Page,
): Promise<QueuedChange[]> {
  const reader = new SqliteRecordReader(executor);
  const changes: QueuedChange[] = [];
  for (const entry of await listOutbox(executor, state, page))
    changes.push(await addSubject(reader, entry));
  return changes;
}
