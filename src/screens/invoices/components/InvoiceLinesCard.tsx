import type { InvoiceLine } from '@tezgah/domain';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { Card, CardHeader, Column, Divider } from '../../../components/common';
import { t } from '../../../i18n';
import { DocumentTotals } from '../../lines/DocumentTotals';
import { getAmountBasis } from '../../lines/line.view';
import { LineRow } from '../../lines/LineRow';

export function InvoiceLinesCard({ lines }: { lines: InvoiceLine[] }): ReactNode {
  // An invoice stores no cost, and these rows show none.
  const pricedLines = lines.map((line) => ({ ...line, unitCost: 0 }));
  const basis = getAmountBasis(pricedLines);
  return (
    <Card gap="sm">
      <CardHeader icon={Package} title={t('invoices.lines')} />
      <Column>
        {pricedLines.map((line) => (
          <LineRow key={line.id} line={line} basis={basis} />
        ))}
      </Column>
      <Divider />
      <DocumentTotals lines={pricedLines} />
    </Card>
  );
}
