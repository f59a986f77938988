import type { MutationDraft } from '@tezgah/domain';
import { Database } from '../database/database';
import type { AttachmentFile } from '../database/queries/attachment.queries';
import { getSyncState, putClockFloor } from '../database/queries/syncState.queries';
import type { Sqlite } from '../platform/sqlite';
import { Clock } from './clock';
import { loadFile, uploadPendingFiles } from './fileTransfer';
import { runSync } from './runSync';
import { discardMutation, retryMutation, saveMutations, type SaveEffect } from './saveMutations';
import type { SyncContext } from './syncContext';
import { SyncScheduler, type SyncListener } from './syncScheduler';

export interface WorkspaceOptions
  extends Omit<SyncContext, 'database' | 'clock' | 'signal'>, SyncListener {
  sqlite: Sqlite;
}

/** A member is one user in one business, so a queue is only ever sent by its author. */
export function getDatabaseName(memberId: string): string {
  return `tezgah-${memberId}.db`;
}

/** A member's local copy of their business: its database, its queue and its sync. */
export class Workspace {
  readonly scheduler: SyncScheduler;
  /** Uploads files after each sync of the records, which never waits for it. */
  readonly uploadScheduler: SyncScheduler;
  private readonly context: SyncContext;
  private readonly abortController = new AbortController();

  private constructor(
    readonly database: Database,
    readonly clock: Clock,
    options: WorkspaceOptions,
  ) {
    this.context = { ...options, database, clock, signal: this.abortController.signal };
    this.scheduler = new SyncScheduler(() => this.runSyncOrKeepTime(), options);
    // Each file stores the result of its own upload, so a run has nothing to report.
    this.uploadScheduler = new SyncScheduler(() => uploadPendingFiles(this.context), {
      onSyncEnded: () => undefined,
    });
  }

  static async open(options: WorkspaceOptions): Promise<Workspace> {
    const database = new Database(
      await options.sqlite.openDatabase(getDatabaseName(options.memberId)),
    );
    await database.migrate();
    return new Workspace(database, new Clock(await database.read(getSyncState)), options);
  }

  /** Resolves once the change is on the phone; it reaches the server in the background. */
  async saveMutations(
    drafts: MutationDraft[],
    files: AttachmentFile[] = [],
    runEffect?: SaveEffect,
  ): Promise<void> {
    await saveMutations(this.context, drafts, files, runEffect);
    void this.scheduler.requestSync();
  }

  async retryMutation(id: string): Promise<void> {
    await retryMutation(this.context, id);
    void this.scheduler.requestSync();
  }

  discardMutation(id: string): Promise<void> {
    return discardMutation(this.context, id);
  }

  loadFile(attachmentId: string): Promise<Uint8Array> {
    return loadFile(this.context, attachmentId);
  }

  async close(): Promise<void> {
    const schedulerStops = [this.scheduler.stop(), this.uploadScheduler.stop()];
    this.abortController.abort();
    await Promise.all(schedulerStops);
    await this.database.close();
  }

  /** While the server is out of reach, the stored time is all that outlasts a restart. */
  private async runSyncOrKeepTime(): Promise<void> {
    try {
      const { isBackfilling } = await runSync(this.context);
      if (isBackfilling) void this.scheduler.requestSync();
      void this.uploadScheduler.requestSync();
    } catch (error) {
      await this.database.write((executor) => putClockFloor(executor, this.clock.getNow()));
      throw error;
    }
  }
}
