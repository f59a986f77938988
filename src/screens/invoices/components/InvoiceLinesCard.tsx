import type { InvoiceLine } from '@tezgah/domain';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { Card, CardHeader } from '../../../components/common';
import { t } from '../../../i18n';
import { DocumentLines } from '../../lines/DocumentLines';

export function InvoiceLinesCard({ lines }: { lines: InvoiceLine[] }): ReactNode {
  return (
    <Card gap="sm">
      <CardHeader icon={Package} title={t('invoices.lines')} />
      <DocumentLines lines={lines} />
    </Card>
  );
}
