import type { OutboxCounts } from '../../database/queries/outbox.queries';
import { isConnectionError } from '../../errors';
import { t } from '../../i18n';
import { formatError, joinParts } from '../../i18n/format';
import type { SyncStatus } from '../../store/sync.slice';
import type { Tone } from '../../theme/tokens';

export type SyncCondition = 'restored' | 'rejected' | 'offline' | 'failed' | 'pending' | 'synced';

export interface SyncView {
  condition: SyncCondition;
  tone: Tone;
  title: string;
  message: string;
  /** The changes that the server does not have: the pending and the rejected ones. */
  queueLength: number;
}

const TONE_BY_CONDITION: Record<SyncCondition, Tone> = {
  restored: 'danger',
  rejected: 'danger',
  offline: 'warning',
  failed: 'warning',
  pending: 'info',
  synced: 'success',
};

type SyncFacts = OutboxCounts & Pick<SyncStatus, 'errorCode'>;

function getCondition({ pendingCount, rejectedCount, errorCode }: SyncFacts): SyncCondition {
  if (errorCode === 'epoch_changed') return 'restored';
  if (rejectedCount > 0) return 'rejected';
  if (errorCode) return isConnectionError(errorCode) ? 'offline' : 'failed';
  return pendingCount > 0 ? 'pending' : 'synced';
}

export function toSyncView(facts: SyncFacts): SyncView {
  const { pendingCount, rejectedCount, errorCode } = facts;
  const condition = getCondition(facts);
  return {
    condition,
    tone: TONE_BY_CONDITION[condition],
    title: joinParts(
      t(`sync.conditions.${condition}.title`, { rejectedCount }),
      pendingCount > 0 && t('sync.pendingCount', { pendingCount }),
    ),
    message: t(`sync.conditions.${condition}.message`, {
      reason: errorCode ? formatError(errorCode) : '',
    }),
    queueLength: pendingCount + rejectedCount,
  };
}
