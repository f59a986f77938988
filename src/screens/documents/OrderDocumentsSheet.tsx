import { getWorkOrderCode } from '@tezgah/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Card, DividedList, IconButton, Row, type IconSource } from '../../components/common';
import { Sheet } from '../../components/layout';
import { ListRow } from '../../components/list';
import { t } from '../../i18n';
import { joinParts } from '../../i18n/format';
import type { OrderSheetProps } from '../workOrders/orderProps';
import { ORDER_DOCUMENT_KINDS, useOrderDocument, type OrderDocumentKind } from './useOrderDocument';

const ICON_BY_KIND: Record<OrderDocumentKind, IconSource> = {
  thermalReceipt: ReceiptText,
  a4Receipt: FileText,
  deviceLabel: QrCode,
};

/** It stays open, because a receipt and a label are usually printed together. */
export function OrderDocumentsSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const outputDocument = useOrderDocument(order);

  function renderRow(kind: OrderDocumentKind): ReactNode {
    const title = t(`documents.orderDocuments.${kind}.title`);
    return (
      <ListRow
        key={kind}
        icon={ICON_BY_KIND[kind]}
        title={title}
        subtitle={t(`documents.orderDocuments.${kind}.hint`)}
        trailing={
          <Row>
            <IconButton
              icon={Share2}
              label={`${t('documents.share')}: ${title}`}
              onPress={() => outputDocument(kind, 'sharePdf')}
            />
            <IconButton
              icon={Printer}
              label={`${t('documents.print')}: ${title}`}
              onPress={() => outputDocument(kind, 'printDocument')}
            />
          </Row>
        }
      />
    );
  }

  return (
    <Sheet
      title={t('documents.orderDocuments.title')}
      subtitle={joinParts(getWorkOrderCode(order.id), order.customer.name)}
      onClose={onClose}
    >
      <Card isFlush>
        <DividedList>{ORDER_DOCUMENT_KINDS.map(renderRow)}</DividedList>
      </Card>
    </Sheet>
  );
}
