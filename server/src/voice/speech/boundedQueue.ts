/** Runs at most `concurrency` tasks at a time, in order of arrival. */
export class BoundedQueue {
  private runningCount = 0;
  private readonly waiters: (() => void)[] = [];

  constructor(
    private readonly concurrency: number,
    private readonly maxQueueLength: number,
  ) {}

  /** Rejects at once when `maxQueueLength` tasks are already waiting. */
  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    await this.acquireSlot();
    try {
      return await task();
    } finally {
      this.releaseSlot();
    }
  }

  private async acquireSlot(): Promise<void> {
    if (this.runningCount < this.concurrency) {
      this.runningCount += 1;
      return;
    }
    if (this.waiters.length >= this.maxQueueLength) {
      throw new Error(`the queue is full; maxQueueLength is ${this.maxQueueLength}`);
    }
    await new Promise<void>((resolve) => this.waiters.push(resolve));
  }

  private releaseSlot(): void {
    const resumeWaiter = this.waiters.shift();
    if (resumeWaiter) resumeWaiter();
    else this.runningCount -= 1;
  }
}
