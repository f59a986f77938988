import type { Line } from '@tezgah/domain';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { Card, CardHeader, Column, Divider } from '../../../components/common';
import { t } from '../../../i18n';
import { DocumentTotals } from '../../lines/DocumentTotals';
import { getAmountBasis } from '../../lines/line.view';
import { LineRow } from '../../lines/LineRow';

export function SaleLinesCard({ lines }: { lines: Line[] }): ReactNode {
  const basis = getAmountBasis(lines);
  return (
    <Card gap="sm">
      <CardHeader icon={ShoppingBag} title={t('sales.detail.items')} />
      <Column>
        {lines.map((line) => (
          <LineRow key={line.id} line={line} basis={basis} />
        ))}
      </Column>
      <Divider />
      <DocumentTotals lines={lines} />
    </Card>
  );
}
