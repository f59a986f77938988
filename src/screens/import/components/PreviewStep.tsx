import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button, Card } from '../../../components/common';
import { Banner } from '../../../components/feedback';
import { SwitchRow } from '../../../components/forms';
import { ScreenContent, ScreenFooter } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatIgnoredData, formatMappingError } from '../../../spreadsheets/import/notices';
import { hasVatBasis } from '../../../spreadsheets/import/stockRows';
import type { ImportSource, ImportPreview } from '../useImportPreview';
import { MappingCard } from './MappingCard';
import { NoticeCard } from './NoticeCard';
import { RecordSampleCard } from './RecordSampleCard';
import { SummaryCard } from './SummaryCard';

interface PreviewStepProps {
  preview: ImportPreview;
  isReading: boolean;
  onPickFile: () => void;
  onChangeSource: (source: ImportSource) => void;
  onImport: () => void;
}

export function PreviewStep({
  preview: { source, plan },
  isReading,
  onPickFile,
  onChangeSource,
  onImport,
}: PreviewStepProps): ReactNode {
  const { mapping } = source;
  const recordCount = plan.records.length;
  const mappingError = formatMappingError(mapping);
  const ignoredData = formatIgnoredData(mapping, source.tables);
  const pickAction = { label: t('spreadsheets.import.pickAnother'), onPress: onPickFile };

  return (
    <>
      <ScreenContent>
        {mappingError ? (
          <Banner tone="danger" icon={CircleAlert} message={mappingError} action={pickAction} />
        ) : (
          <SummaryCard plan={plan} rowCount={mapping.rows.length} action={pickAction} />
        )}
        {!mappingError && ignoredData && (
          <Banner tone="warning" icon={TriangleAlert} message={ignoredData} />
        )}
        {!mappingError && mapping.kind === 'stock' && !hasVatBasis(mapping) && (
          <Card isFlush>
            <SwitchRow
              label={t('spreadsheets.import.pricesIncludeVat')}
              value={source.pricesIncludeVat}
              isDisabled={isReading}
              onChange={(pricesIncludeVat) => onChangeSource({ ...source, pricesIncludeVat })}
            />
          </Card>
        )}
        <NoticeCard kind="problems" notices={plan.problems} />
        <RecordSampleCard records={plan.records} />
        <MappingCard
          source={source}
          isDisabled={isReading}
          onChange={(changedMapping) => onChangeSource({ ...source, mapping: changedMapping })}
        />
        <NoticeCard kind="skippedRows" notices={plan.skippedRows} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={
            recordCount === 0
              ? t('spreadsheets.import.nothingToImport')
              : t(`spreadsheets.import.kinds.${mapping.kind}.action`, { recordCount })
          }
          isLoading={isReading}
          isDisabled={isReading || recordCount === 0}
          isWriteAction
          isFlexible
          onPress={onImport}
        />
      </ScreenFooter>
    </>
  );
}
