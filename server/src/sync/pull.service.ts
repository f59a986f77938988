import { Inject, Injectable } from '@nestjs/common';
import type { Membership } from '../auth/user.repository.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { readCounters, type Counters } from '../records/counter.repository.js';
import { RecordRepository } from '../records/record.repository.js';
import { TABLE_NAMES } from '../records/recordTables.js';
import { formatCursor, requireCursorVersion } from './cursor.js';
import { recordMemberSync } from './memberSync.repository.js';
import type { PullQueryDto, PullResponseDto } from './sync.dto.js';

/** Each row has a version of its own, so a range of versions bounds the rows of a page. */
const VERSIONS_PER_PAGE = 5000;

const NO_CHANGES_JSON = JSON.stringify(Object.fromEntries(TABLE_NAMES.map((name) => [name, []])));

interface Page {
  counters: Counters;
  cursorVersion: number;
  changesJson: string;
}

@Injectable()
export class PullService {
  constructor(
    private readonly database: Database,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  /** Returns the JSON text of a `PullResponse`. Its rows pass through as PostgreSQL wrote them. */
  async pullChanges({ id, businessId }: Membership, { since }: PullQueryDto): Promise<string> {
    const { counters, cursorVersion, changesJson } = await this.readPage(businessId, since);
    const hasMore = cursorVersion < counters.lastVersion;
    if (!hasMore) await recordMemberSync(this.database.orm, businessId, id);

    const fields: Omit<PullResponseDto, 'changes'> = {
      cursor: formatCursor(counters.epoch, cursorVersion),
      hasMore,
      progress: cursorVersion / counters.lastVersion,
      serverTime: new Date().toISOString(),
      publicUrl: this.config.PUBLIC_URL,
    };
    return `{${JSON.stringify(fields).slice(1, -1)},"changes":${changesJson}}`;
  }

  /** Most pulls find nothing new, and the counter alone answers them. */
  private async readPage(businessId: string, since?: string): Promise<Page> {
    const counters = await readCounters(this.database.orm, businessId);
    const cursorVersion = requireCursorVersion(since, counters);
    if (cursorVersion < counters.lastVersion) return this.readChangedPage(businessId, since);
    return { counters, cursorVersion, changesJson: NO_CHANGES_JSON };
  }

  /** One snapshot serves the counter and the rows, so the last page misses no committed write. */
  private readChangedPage(businessId: string, since?: string): Promise<Page> {
    return this.database.orm.transaction(
      async (transaction) => {
        const counters = await readCounters(transaction, businessId);
        const sinceVersion = requireCursorVersion(since, counters);
        const cursorVersion = Math.min(sinceVersion + VERSIONS_PER_PAGE, counters.lastVersion);
        const repository = new RecordRepository(transaction, businessId);
        const changesJson = await repository.readChangesJson(sinceVersion, cursorVersion);
        return { counters, cursorVersion, changesJson };
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
  }
}
