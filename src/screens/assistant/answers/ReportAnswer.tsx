import { skipToken } from '@reduxjs/toolkit/query';
import type { DayRange } from '@tezgah/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState, QueryContent } from '../../../components/feedback';
import { t } from '../../../i18n';
import { useReportQuery } from '../../../store/endpoints/report.endpoints';
import { useShop } from '../../../store/shopContext';
import { Ranking } from '../../reports/components/Ranking';
import { toTopItemRow } from '../../reports/report.view';
import { useAssistantNavigation } from '../useAssistantNavigation';
import { toReportAnswer, type ReportMetric } from './answer.view';
import { AnswerCard } from './AnswerCard';

const TOP_ITEM_COUNT = 5;

export function ReportAnswer({
  metric,
  range,
}: {
  metric: ReportMetric;
  range: DayRange;
}): ReactNode {
  const navigation = useAssistantNavigation();
  const { today, hasPermission } = useShop();
  const isAllowed = hasPermission('viewReports');
  const reportQuery = useReportQuery(isAllowed ? { range, today } : skipToken);

  if (!isAllowed) {
    return (
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t('common.notAllowed.title')}
        message={t('assistant.answer.refusal')}
      />
    );
  }
  return (
    <QueryContent query={reportQuery}>
      {(report) => (
        <AnswerCard
          {...toReportAnswer(metric, report)}
          link={{
            label: t('assistant.answer.links.report'),
            onPress: () => navigation.navigate('Reports', { range }),
          }}
        >
          {metric === 'top_items' && (
            <Ranking
              rows={report.topItems.slice(0, TOP_ITEM_COUNT).map(toTopItemRow)}
              color="info"
            />
          )}
        </AnswerCard>
      )}
    </QueryContent>
  );
}
