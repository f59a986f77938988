import { Inject, Injectable } from '@nestjs/common';
import type { Membership } from '../auth/user.repository.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { readCounters } from '../records/counter.repository.js';
import { RecordRepository } from '../records/record.repository.js';
import { formatCursor, requireCursorVersion } from './cursor.js';
import { recordMemberSync } from './memberSync.repository.js';
import type { PullQueryDto, PullResponseDto } from './sync.dto.js';

/** Each row has a version of its own, so a range of versions bounds the rows of a page. */
const VERSIONS_PER_PAGE = 5000;

@Injectable()
export class PullService {
  constructor(
    private readonly database: Database,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  async pullChanges({ id, businessId }: Membership, query: PullQueryDto): Promise<PullResponseDto> {
    const page = await this.readPage(businessId, query);
    if (!page.hasMore) await recordMemberSync(this.database.orm, businessId, id);
    return page;
  }

  /** One snapshot serves the counter and the rows, so the last page misses no committed write. */
  private readPage(businessId: string, { since }: PullQueryDto): Promise<PullResponseDto> {
    return this.database.orm.transaction(
      async (transaction) => {
        const counters = await readCounters(transaction, businessId);
        const { epoch, lastVersion } = counters;
        const sinceVersion = requireCursorVersion(since, counters);
        const cursorVersion = Math.min(sinceVersion + VERSIONS_PER_PAGE, lastVersion);
        const repository = new RecordRepository(transaction, businessId);
        return {
          cursor: formatCursor(epoch, cursorVersion),
          hasMore: cursorVersion < lastVersion,
          progress: cursorVersion / lastVersion,
          changes: await repository.listChanges(sinceVersion, cursorVersion),
          serverTime: new Date().toISOString(),
          publicUrl: this.config.PUBLIC_URL,
        };
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
  }
}
