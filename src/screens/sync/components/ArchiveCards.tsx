import { toShopDay } from '@tezgah/domain';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Button, Card, Column, IconTile, Row, Text } from '../../../components/common';
import { useAction, useConfirmation } from '../../../components/feedback';
import { t } from '../../../i18n';
import { formatRelativeDateTime, joinParts } from '../../../i18n/format';
import { usePlatform } from '../../../platform/adapters';
import { createExportFile } from '../../../spreadsheets/export/writeExport';
import { useArchivesQuery } from '../../../store/endpoints/archive.endpoints';
import { useShop } from '../../../store/shopContext';
import { deleteArchives, runWithArchive, type Archive } from '../../../sync/archives';
import { ExportProgress } from '../../export/components/ExportProgress';
import { useExport } from '../../export/useExport';

interface ArchiveProps {
  archive: Archive;
  onDeleted: () => void;
}

function ArchiveActions({ archive, onDeleted }: ArchiveProps): ReactNode {
  const { files, sqlite } = usePlatform();
  const askConfirmation = useConfirmation();
  const { shareExport, isExporting, progress } = useExport((options) =>
    runWithArchive(sqlite, archive, (database) => {
      const file = createExportFile(database, toShopDay(archive.createdAt), options);
      const name = t('sync.archive.fileName', { exportName: file.name });
      return files.shareStreamedFile({ ...file, name });
    }),
  );
  const [deleteArchive] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('sync.archive.deletion.title'),
      message: t('sync.archive.deletion.message'),
      confirmLabel: t('sync.archive.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteArchives(sqlite, ({ number }) => number === archive.number);
    onDeleted();
  });

  return (
    <>
      {isExporting && <ExportProgress progress={progress} />}
      <Row>
        <Button
          variant="danger"
          size="compact"
          label={t('sync.archive.deletion.action')}
          isDisabled={isExporting}
          isFlexible
          onPress={deleteArchive}
        />
        <Button
          size="compact"
          icon={Share2}
          label={t('sync.archive.export')}
          isLoading={isExporting}
          isFlexible
          onPress={shareExport}
        />
      </Row>
    </>
  );
}

function ArchiveCard({ archive, onDeleted }: ArchiveProps): ReactNode {
  const { today, hasPermission, getMemberName } = useShop();
  const canExport = hasPermission('exportData');
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={ArchiveIcon} tone="warning" />
        <Column isFlexible>
          <Text variant="rowTitle">{t('sync.archive.title')}</Text>
          <Text variant="metadata">
            {joinParts(
              getMemberName(archive.memberId),
              formatRelativeDateTime(archive.createdAt, today),
            )}
          </Text>
        </Column>
      </Row>
      <Text color="textSecondary">
        {t(canExport ? 'sync.archive.ownerMessage' : 'sync.archive.technicianMessage')}
      </Text>
      {canExport && <ArchiveActions archive={archive} onDeleted={onDeleted} />}
    </Card>
  );
}

/** The copies of the shop that this phone kept when the server was restored from a backup. */
export function ArchiveCards(): ReactNode {
  const { data: archives = [], refetch } = useArchivesQuery(useShop().business.id);
  return archives.map((archive) => (
    <ArchiveCard key={archive.number} archive={archive} onDeleted={() => void refetch()} />
  ));
}
