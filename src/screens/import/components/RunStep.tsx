import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { Button, Card, ProgressBar, ValueRow } from '../../../components/common';
import { EmptyState } from '../../../components/feedback';
import { ScreenContent, ScreenFooter } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatCount } from '../../../i18n/format';
import type { ImportPreview } from '../useImportPreview';
import type { ImportRun } from '../useImportRun';
import { NoticeCard } from './NoticeCard';

const TAB_BY_KIND = { customers: 'Customers', stock: 'Stock' } as const;

export function RunStep({ preview, run }: { preview: ImportPreview; run: ImportRun }): ReactNode {
  const navigation = useNavigation();
  const { kind } = preview.source.mapping;
  const { records, problems } = preview.plan;

  if (run.status === 'running') {
    return (
      <>
        <ScreenContent>
          <EmptyState
            icon={FileSpreadsheet}
            title={t('spreadsheets.import.run.title')}
            message={t('spreadsheets.import.run.message')}
          />
          <Card>
            <ValueRow
              label={t('spreadsheets.import.run.saved')}
              value={`${formatCount(run.savedCount)} / ${formatCount(records.length)}`}
            />
            <ProgressBar
              label={t('spreadsheets.import.run.title')}
              value={run.savedCount / records.length}
            />
          </Card>
        </ScreenContent>
        <ScreenFooter>
          <Button
            label={t('spreadsheets.import.run.stop')}
            variant="secondary"
            isFlexible
            onPress={run.stopImport}
          />
        </ScreenFooter>
      </>
    );
  }

  const remainingCount = records.length - run.savedCount;
  const title = t(`spreadsheets.import.kinds.${kind}.done`, { recordCount: run.savedCount });
  return (
    <>
      <ScreenContent>
        {remainingCount === 0 ? (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={title}
            message={t('spreadsheets.import.run.complete')}
          />
        ) : (
          <EmptyState
            icon={CirclePause}
            tone="warning"
            title={title}
            message={t('spreadsheets.import.run.incomplete', { remainingCount })}
          />
        )}
        <NoticeCard kind="problems" notices={problems} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t(`spreadsheets.import.kinds.${kind}.open`)}
          isFlexible
          onPress={() => navigation.navigate('Tabs', { screen: TAB_BY_KIND[kind] }, { pop: true })}
        />
      </ScreenFooter>
    </>
  );
}
