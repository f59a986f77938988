import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import {
  Card,
  CardHeader,
  Column,
  Divider,
  Row,
  Text,
  ValueRow,
  type ButtonProps,
} from '../../../components/common';
import { t } from '../../../i18n';
import { formatCount } from '../../../i18n/format';
import type { ImportPlan } from '../../../spreadsheets/import/planImport';
import type { Tone } from '../../../theme';
import { countRows, toControlTotals } from '../import.view';

function RowCount({ label, value, tone }: { label: string; value: number; tone: Tone }): ReactNode {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} isFlexible>
      <Text variant="figure" color={value === 0 ? 'textMuted' : tone} isNumeric>
        {formatCount(value)}
      </Text>
      <Text variant="metadata">{label}</Text>
    </Column>
  );
}

interface SummaryCardProps {
  plan: ImportPlan;
  rowCount: number;
  action: ButtonProps;
}

export function SummaryCard({ plan, rowCount, action }: SummaryCardProps): ReactNode {
  const totals = toControlTotals(plan.records);
  return (
    <Card>
      <CardHeader
        icon={FileSpreadsheet}
        title={t('spreadsheets.import.rowCount', { rowCount })}
        action={action}
      />
      <Row>
        <RowCount
          label={t('spreadsheets.import.records.label')}
          value={plan.records.length}
          tone="success"
        />
        <RowCount
          label={t('spreadsheets.import.skippedRows.label')}
          value={plan.skippedRows.length}
          tone="neutral"
        />
        <RowCount
          label={t('spreadsheets.import.problems.label')}
          value={countRows(plan.problems)}
          tone="danger"
        />
      </Row>
      {totals.length > 0 && <Divider />}
      {totals.map((total) => (
        <ValueRow key={total.label} {...total} />
      ))}
    </Card>
  );
}
