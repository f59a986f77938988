import {
  Inject,
  Injectable,
  Logger,
  type BeforeApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import type { TableChanges } from '@tezgah/domain';
import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import { CONFIG, type Config } from '../config/config.js';
import type { Executor } from '../database/database.js';
import type { InvoiceKey } from './invoice.repository.js';

const QUEUE_NAMES = ['issue-invoice', 'deliver-invoice'] as const;
type QueueName = (typeof QUEUE_NAMES)[number];

/** `repeat` runs the job again after a backoff. */
export type JobResult = 'done' | 'repeat';
type JobHandler = (key: InvoiceKey) => Promise<JobResult>;
type JobData = InvoiceKey & { attemptCount: number };

const BATCH_SIZE = 10;
const MAX_CONNECTION_COUNT = 2;
/** A job calls the integrator at most three times, so a longer one has lost its server. */
const TIMEOUTS_PER_JOB = 4;
/** How often a job is started again after its server stopped or lost the database. */
const MAX_RECOVERY_COUNT = 1000;

/** Lets pg-boss run its `$1`-style statements inside `transaction`. */
function toJobDatabase(transaction: Executor): PgBoss.Db {
  return {
    executeSql: (text, values) => {
      const chunks = text
        .split(/\$(\d+)/)
        .map((part, index) =>
          index % 2 === 0 ? sql.raw(part) : sql.param(values[Number(part) - 1]),
        );
      return transaction.execute(sql.join(chunks));
    },
  };
}

/** Durable jobs in PostgreSQL. A job runs at least once, so its handler must be idempotent. */
@Injectable()
export class InvoiceQueue implements OnModuleInit, BeforeApplicationShutdown {
  private readonly logger = new Logger(InvoiceQueue.name);
  private readonly boss: PgBoss;

  constructor(@Inject(CONFIG) private readonly config: Config) {
    const timeoutSeconds = Math.ceil(config.INTEGRATOR_TIMEOUT_MS / 1000);
    this.boss = new PgBoss({
      connectionString: config.DATABASE_URL,
      max: MAX_CONNECTION_COUNT,
      schedule: false,
      pollingIntervalSeconds: config.INVOICE_POLL_INTERVAL_MS / 1000,
      maintenanceIntervalSeconds: timeoutSeconds,
      expireInSeconds: TIMEOUTS_PER_JOB * timeoutSeconds,
      retryLimit: MAX_RECOVERY_COUNT,
    });
    this.boss.on('error', (error) => this.logger.warn(error.message));
  }

  async onModuleInit(): Promise<void> {
    await this.boss.start();
    for (const queueName of QUEUE_NAMES) await this.boss.createQueue(queueName);
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.boss.stop();
  }

  /** The job commits or rolls back with `transaction`. */
  async addJob(transaction: Executor, queueName: QueueName, key: InvoiceKey): Promise<void> {
    const data: JobData = { ...key, attemptCount: 0 };
    await this.boss.send(queueName, data, { db: toJobDatabase(transaction) });
  }

  /** Has each draft among the `changes` of a push issued, with no further call from the phone. */
  async addJobsForDrafts(
    transaction: Executor,
    businessId: string,
    changes: TableChanges[],
  ): Promise<void> {
    const drafts = changes.find(({ table }) => table === 'invoices')?.records ?? [];
    for (const { id } of drafts) {
      await this.addJob(transaction, 'issue-invoice', { businessId, invoiceId: id });
    }
  }

  async startWorker(queueName: QueueName, handleJob: JobHandler): Promise<void> {
    await this.boss.work<JobData>(queueName, { batchSize: BATCH_SIZE }, async (jobs) => {
      await Promise.all(jobs.map(({ data }) => this.runJob(queueName, handleJob, data)));
    });
  }

  /** pg-boss's own backoff has no upper limit, so a repetition is a new job. */
  private async runJob(queueName: QueueName, handleJob: JobHandler, data: JobData): Promise<void> {
    const { attemptCount, ...key } = data;
    try {
      if ((await handleJob(key)) === 'done') return;
    } catch (error) {
      this.logger.error({ err: error }, `job ${queueName} failed for invoice ${key.invoiceId}`);
    }

    const { INVOICE_POLL_INTERVAL_MS, INVOICE_MAX_BACKOFF_MS } = this.config;
    const delayMs = Math.min(INVOICE_POLL_INTERVAL_MS * 2 ** attemptCount, INVOICE_MAX_BACKOFF_MS);
    const nextData: JobData = { ...key, attemptCount: attemptCount + 1 };
    await this.boss.send(queueName, nextData, { startAfter: delayMs / 1000 });
  }
}
