import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { DonutChart } from '../../../components/charts';
import { Card, CardHeader } from '../../../components/common';
import type { Report } from '../../../database/queries/report.queries';
import { t } from '../../../i18n';
import { toExpenseSlice, toStatusSlice, toTechnicianRow, toTopItemRow } from '../report.view';
import { CollectionsCard } from './CollectionsCard';
import { ProfitCard } from './ProfitCard';
import { Ranking } from './Ranking';
import { TurnoverCard } from './TurnoverCard';
import { VatCard } from './VatCard';

/** A breakdown that has no rows in the report's range is left out. */
export function ReportCards({ report }: { report: Report }): ReactNode {
  const { topItems, expenseTotals, technicianTotals, statusCounts, vatTotals } = report;
  return (
    <>
      <TurnoverCard report={report} />
      <ProfitCard report={report} />
      {topItems.length > 0 && (
        <Card>
          <CardHeader icon={Trophy} title={t('reports.sections.topItems')} />
          <Ranking rows={topItems.map(toTopItemRow)} color="info" />
        </Card>
      )}
      {expenseTotals.length > 0 && (
        <Card>
          <CardHeader icon={ReceiptText} title={t('reports.sections.expenses')} />
          <DonutChart slices={expenseTotals.map(toExpenseSlice)} />
        </Card>
      )}
      {technicianTotals.length > 0 && (
        <Card>
          <CardHeader icon={Users} title={t('reports.sections.technicians')} />
          <Ranking rows={technicianTotals.map(toTechnicianRow)} color="purple" />
        </Card>
      )}
      {statusCounts.length > 0 && (
        <Card>
          <CardHeader icon={Wrench} title={t('reports.sections.statuses')} />
          <DonutChart slices={statusCounts.map(toStatusSlice)} />
        </Card>
      )}
      <CollectionsCard report={report} />
      {vatTotals.length > 0 && <VatCard report={report} />}
    </>
  );
}
