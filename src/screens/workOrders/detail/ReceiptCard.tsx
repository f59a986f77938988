import { getWorkOrderCode } from '@tezgah/domain';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Button, Card, Row, ValueRow } from '../../../components/common';
import { t } from '../../../i18n';
import { useOrderDocument } from '../../documents/useOrderDocument';
import type { OrderProps } from '../orderProps';

/** Offers the receipt of a device that has just come in, with nothing to dismiss. */
export function ReceiptCard({ order, onPrint }: OrderProps & { onPrint: () => void }): ReactNode {
  const outputDocument = useOrderDocument(order);
  return (
    <Card tone="accent">
      <ValueRow
        label={t('documents.intakeReceipt.title')}
        value={getWorkOrderCode(order.id)}
        color="accent"
        isEmphasized
      />
      <Row align="stretch">
        <Button
          variant="secondary"
          size="compact"
          icon={Share2}
          label={t('documents.share')}
          accessibleLabel={t('documents.intakeReceipt.share')}
          onPress={() => outputDocument('a4Receipt', 'sharePdf')}
          isFlexible
        />
        <Button
          variant="secondary"
          size="compact"
          icon={Printer}
          label={t('documents.print')}
          onPress={onPrint}
          isFlexible
        />
      </Row>
    </Card>
  );
}
