import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { Badge, Card, Column, Row, Text } from '../../../components/common';
import { Banner } from '../../../components/feedback';
import type { Report } from '../../../database/queries/report.queries';
import { t } from '../../../i18n';
import { formatAmount, formatDayRange } from '../../../i18n/format';
import { formatDocumentCounts, toComparisonView } from '../report.view';
import { toTurnoverBars } from '../turnoverChart.view';
import { TurnoverChart } from './TurnoverChart';

export function TurnoverCard({ report }: { report: Report }): ReactNode {
  const bars = toTurnoverBars(report.series);
  const comparison = toComparisonView(report, 'turnover');
  return (
    <Card>
      <Column>
        <Row justify="space-between" isWrapping>
          <Text role="heading" variant="label">
            {t('reports.sections.series')}
          </Text>
          <Text variant="metadata">{formatDocumentCounts(report)}</Text>
        </Row>
        <Row justify="space-between" isWrapping>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit isNumeric>
            {formatAmount(report.turnover)}
          </Text>
          {comparison?.badge && <Badge {...comparison.badge} />}
        </Row>
        {comparison && <Text variant="metadata">{comparison.caption}</Text>}
      </Column>
      {bars.some((bar) => bar.value !== 0) ? (
        <TurnoverChart key={formatDayRange(report.range)} bars={bars} />
      ) : (
        <Banner tone="neutral" icon={ChartColumn} message={t('reports.chart.empty')} />
      )}
    </Card>
  );
}
