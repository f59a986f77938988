import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { Card, CardHeader, Column, DividedList, Text } from '../../../components/common';
import { ListRow } from '../../../components/list';
import { t } from '../../../i18n';
import type { ImportRecord } from '../../../spreadsheets/import/importRecord';
import { toRecordRow } from '../import.view';

const SAMPLE_SIZE = 3;

/** Shows the first records as they will be saved. */
export function RecordSampleCard({ records }: { records: ImportRecord[] }): ReactNode {
  if (records.length === 0) return null;
  const hiddenCount = records.length - SAMPLE_SIZE;
  return (
    <Card gap="xs">
      <CardHeader icon={ListPlus} title={t('spreadsheets.import.records.title')} />
      <Column>
        <DividedList>
          {records.slice(0, SAMPLE_SIZE).map((record, index) => (
            <ListRow key={index} {...toRecordRow(record)} />
          ))}
        </DividedList>
      </Column>
      {hiddenCount > 0 && (
        <Text variant="metadata">{t('spreadsheets.import.records.more', { hiddenCount })}</Text>
      )}
    </Card>
  );
}
