import type { Invoice } from '@tezgah/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Badge, Card, Row, Text } from '../../../components/common';
import { Banner } from '../../../components/feedback';
import { isConnectionError } from '../../../errors';
import { formatAmount } from '../../../i18n/format';
import { useAppSelector } from '../../../store/hooks';
import { getInvoiceBadge } from '../invoice.view';
import { formatStatusMessage } from './invoiceDetail.view';

interface InvoiceStatusCardProps {
  invoice: Invoice;
  /** The integrator's own words for a rejection or a refused cancellation. */
  integratorReason: string | null;
}

export function InvoiceStatusCard({
  invoice,
  integratorReason,
}: InvoiceStatusCardProps): ReactNode {
  const { status, errorCode } = invoice;
  const isOffline = useAppSelector(({ sync }) => isConnectionError(sync.errorCode));
  const errorTone = status === 'rejected' ? 'danger' : 'warning';
  return (
    <Card gap="sm" tone={errorCode ? errorTone : undefined}>
      <Row justify="space-between" isWrapping>
        <Text variant="figure" isNumeric isStruckThrough={status === 'cancelled'}>
          {formatAmount(invoice.total)}
        </Text>
        <Badge {...getInvoiceBadge(status)} />
      </Row>
      <Text aria-live="polite" color="textSecondary">
        {formatStatusMessage(invoice, isOffline)}
      </Text>
      {integratorReason ? (
        <Banner tone={errorTone} icon={CircleAlert} message={integratorReason} />
      ) : null}
    </Card>
  );
}
