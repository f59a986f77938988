import type { ReactNode } from 'react';
import { QueryContent } from '../../components/feedback';
import { Screen, ScreenContent } from '../../components/layout';
import { t } from '../../i18n';
import { formatDayRange } from '../../i18n/format';
import type { ScreenProps } from '../../routes';
import { useReportQuery } from '../../store/endpoints/report.endpoints';
import { useRequestSync } from '../../store/hooks';
import { useShop } from '../../store/shopContext';
import { RangeSelector } from './components/RangeSelector';
import { ReportCards } from './components/ReportCards';
import { ShareReportButton } from './components/ShareReportButton';
import { getPresetRange } from './reportRange.model';

export function ReportsScreen({ navigation, route }: ScreenProps<'Reports'>): ReactNode {
  const { today } = useShop();
  const range = route.params?.range ?? getPresetRange('thisWeek', today);
  const reportQuery = useReportQuery({ range, today });
  // `data` would keep the previous range's figures on screen, under the new range's dates.
  const report = reportQuery.currentData;
  const requestSync = useRequestSync();
  return (
    <Screen
      title={t('navigation.Reports')}
      subtitle={formatDayRange(range)}
      actions={report && <ShareReportButton report={report} />}
      toolbar={
        <RangeSelector range={range} onChange={(value) => navigation.setParams({ range: value })} />
      }
    >
      <ScreenContent onRefresh={requestSync}>
        <QueryContent query={{ ...reportQuery, data: report }}>
          {(data) => <ReportCards report={data} />}
        </QueryContent>
      </ScreenContent>
    </Screen>
  );
}
