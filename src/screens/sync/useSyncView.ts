import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { IconSource } from '../../components/common';
import { useOutboxCountsQuery } from '../../store/endpoints/outbox.endpoints';
import { useAppSelector } from '../../store/hooks';
import { toSyncView, type SyncCondition, type SyncView } from './sync.view';

const ICON_BY_CONDITION: Record<SyncCondition, IconSource> = {
  restored: DatabaseBackup,
  rejected: CloudAlert,
  offline: CloudOff,
  failed: CloudAlert,
  pending: RefreshCw,
  synced: RefreshCw,
};

export function useSyncView(): SyncView & { icon: IconSource } {
  const errorCode = useAppSelector(({ sync }) => sync.errorCode);
  const { data: counts = { pendingCount: 0, rejectedCount: 0 } } = useOutboxCountsQuery();
  const view = toSyncView({ ...counts, errorCode });
  return { ...view, icon: ICON_BY_CONDITION[view.condition] };
}
