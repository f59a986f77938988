import { negateValue } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { Badge, Card, Divider, Row, Text, ValueRow } from '../../../components/common';
import type { Report } from '../../../database/queries/report.queries';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { toComparisonView } from '../report.view';

export function ProfitCard({ report }: { report: Report }): ReactNode {
  const { turnover, cost, grossProfit, expenses, netProfit, otherIncome } = report;
  const comparison = toComparisonView(report, 'netProfit');
  return (
    <Card gap="sm">
      <ValueRow label={t('reports.figures.turnover')} value={formatAmount(turnover)} />
      <ValueRow label={t('reports.figures.cost')} value={formatAmount(negateValue(cost))} />
      <ValueRow label={t('reports.figures.grossProfit')} value={formatAmount(grossProfit)} />
      <ValueRow label={t('reports.figures.expenses')} value={formatAmount(negateValue(expenses))} />
      <Divider />
      <ValueRow
        label={t('reports.figures.netProfit')}
        value={formatAmount(netProfit)}
        color={netProfit < 0 ? 'danger' : 'success'}
        isEmphasized
      />
      {comparison && (
        <Row>
          <Text variant="metadata" isFlexible>
            {comparison.caption}
          </Text>
          {comparison.badge && <Badge {...comparison.badge} />}
        </Row>
      )}
      {otherIncome !== 0 && (
        <>
          <Divider />
          <ValueRow label={t('reports.figures.otherIncome')} value={formatAmount(otherIncome)} />
          <Text variant="metadata">{t('reports.otherIncomeNote')}</Text>
        </>
      )}
    </Card>
  );
}
