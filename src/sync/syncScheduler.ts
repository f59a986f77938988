import { toErrorCode, type AppErrorCode } from '../errors';

export const POLL_INTERVAL_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface SyncListener {
  /** `errorCode` is null after a successful sync. */
  onSyncEnded: (errorCode: AppErrorCode | null) => void;
}

/** Doubles with each failure. The jitter keeps phones from retrying together after an outage. */
function getRetryDelay(failureCount: number): number {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/** Runs one sync at a time: on request, and on a timer while the app is in the foreground. */
export class SyncScheduler {
  private currentRun: Promise<void> | null = null;
  private isRequested = false;
  private isPolling = false;
  private isStopped = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly runSync: () => Promise<void>,
    private readonly listener: SyncListener,
  ) {}

  /** Resolves when a sync that began after this call has ended. A failure goes to the listener. */
  requestSync(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isRequested = true;
    this.currentRun ??= this.runRequestedSyncs();
    return this.currentRun;
  }

  startPolling(): void {
    this.isPolling = true;
    void this.requestSync();
  }

  stopPolling(): void {
    this.isPolling = false;
    clearTimeout(this.timer);
  }

  /** Resolves when no sync is running. None starts or is reported afterwards. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.stopPolling();
    await this.currentRun;
  }

  private async runRequestedSyncs(): Promise<void> {
    clearTimeout(this.timer);
    while (this.isRequested) {
      this.isRequested = false;
      const errorCode = await this.runSync().then(() => null, toErrorCode);
      if (this.isStopped) return;
      this.failureCount = errorCode ? this.failureCount + 1 : 0;
      this.listener.onSyncEnded(errorCode);
    }

    this.currentRun = null;
    if (!this.isPolling) return;
    const delay = this.failureCount > 0 ? getRetryDelay(this.failureCount) : POLL_INTERVAL_MS;
    this.timer = setTimeout(() => void this.requestSync(), delay);
  }
}
