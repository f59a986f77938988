import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState, type ReactNode } from 'react';
import { Button, Card, Column, IconTile, Row, Text } from '../../components/common';
import { useAction } from '../../components/feedback';
import { ChipSelector } from '../../components/forms';
import { Screen } from '../../components/layout';
import { PagedList } from '../../components/list';
import { t } from '../../i18n';
import { formatRelativeDateTime } from '../../i18n/format';
import {
  useOutboxCountsQuery,
  useQueuedChangesInfiniteQuery,
} from '../../store/endpoints/outbox.endpoints';
import { useAppDispatch, useAppSelector, useRequestSync } from '../../store/hooks';
import { restartSync } from '../../store/session.thunks';
import { useShop } from '../../store/shopContext';
import { UploadNotice } from '../attachments/components/UploadNotice';
import { ArchiveCards } from './components/ArchiveCards';
import { QueuedChangeCard } from './components/QueuedChangeCard';
import { useSyncView } from './useSyncView';

function SyncStatusCard(): ReactNode {
  const dispatch = useAppDispatch();
  const { account, today } = useShop();
  const { condition, icon, tone, title, message } = useSyncView();
  const syncedAt = useAppSelector(({ sync }) => sync.syncedAt);
  const [syncNow, isSyncing] = useAction(useRequestSync());
  const [syncAfresh, isRestarting] = useAction(() => dispatch(restartSync(account)));
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column isFlexible>
          <Text variant="rowTitle">{title}</Text>
          {syncedAt && (
            <Text variant="metadata">
              {t('sync.lastSync', { time: formatRelativeDateTime(syncedAt, today) })}
            </Text>
          )}
        </Column>
      </Row>
      <Text color="textSecondary">{message}</Text>
      {condition === 'restored' ? (
        <Button label={t('sync.restart')} isLoading={isRestarting} onPress={syncAfresh} />
      ) : (
        <Button
          variant="secondary"
          label={t('sync.syncNow')}
          isLoading={isSyncing}
          onPress={syncNow}
        />
      )}
    </Card>
  );
}

export function SyncScreen(): ReactNode {
  const { pendingCount = 0, rejectedCount = 0 } = useOutboxCountsQuery().data ?? {};
  const [chosenState, setChosenState] = useState<'pending' | 'rejected'>();
  const state = chosenState ?? (rejectedCount > 0 ? 'rejected' : 'pending');

  return (
    <Screen title={t('navigation.Sync')}>
      <PagedList
        query={useQueuedChangesInfiniteQuery(state)}
        header={
          <>
            <SyncStatusCard />
            <UploadNotice />
            <ArchiveCards />
            <ChipSelector
              options={[
                { value: 'pending', label: t('sync.lists.pending.label'), count: pendingCount },
                { value: 'rejected', label: t('sync.lists.rejected.label'), count: rejectedCount },
              ]}
              value={state}
              onChange={setChosenState}
            />
          </>
        }
        renderRow={(change) => <QueuedChangeCard change={change} />}
        emptyState={{
          icon: CloudCheck,
          tone: 'success',
          title: t(`sync.lists.${state}.emptyTitle`),
          message: t(`sync.lists.${state}.emptyMessage`),
        }}
        onRefresh={useRequestSync()}
      />
    </Screen>
  );
}
