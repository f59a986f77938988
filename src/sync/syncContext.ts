import type { TableName } from '@tezgah/domain';
import type { ApiClient } from '../api/apiClient';
import type { Database } from '../database/database';
import type { Clock } from './clock';

export type ChangedTable = TableName | 'outbox';

/** What saving, pushing and pulling work with. */
export interface SyncContext {
  businessId: string;
  memberId: string;
  database: Database;
  clock: Clock;
  api: Pick<ApiClient, 'request'>;
  /** Aborted when the workspace closes, so that its queue is never sent under another account. */
  signal: AbortSignal;
  onTablesChanged: (tables: ChangedTable[]) => void;
  /** Reports the share of the first sync that is stored, from 0 to 1. */
  onProgress: (progress: number) => void;
}
