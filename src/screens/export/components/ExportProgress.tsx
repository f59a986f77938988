import type { ReactNode } from 'react';
import { Column, ProgressBar, Text } from '../../../components/common';
import { t } from '../../../i18n';

export function ExportProgress({ progress }: { progress: number }): ReactNode {
  return (
    <Column gap="sm">
      <ProgressBar value={progress} label={t('spreadsheets.export.preparing')} />
      <Text variant="metadata">{t('spreadsheets.export.stayHint')}</Text>
    </Column>
  );
}
