import { useNavigation } from '@react-navigation/native';
import type { InvoiceRef } from '@tezgah/domain';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { Badge, Card } from '../../../components/common';
import { ListRow } from '../../../components/list';
import { t } from '../../../i18n';
import {
  useInvoiceSourceQuery,
  useLiveInvoiceQuery,
} from '../../../store/endpoints/invoice.endpoints';
import { getInvoiceBadge, formatInvoiceKind, formatInvoiceReference } from '../invoice.view';

/**
 * A card of one row that opens the live invoice of a sale or work order, or offers to make one. It
 * renders nothing while the document has no amount to invoice.
 */
export function InvoiceLink({ refType, refId }: InvoiceRef): ReactNode {
  const navigation = useNavigation();
  const { data: invoice } = useLiveInvoiceQuery(refId);
  const { data: source } = useInvoiceSourceQuery({ refType, refId });

  if (invoice) {
    const badge = getInvoiceBadge(invoice.status);
    return (
      <Card isFlush>
        <ListRow
          icon={FileText}
          tone={badge.tone}
          title={formatInvoiceKind(invoice)}
          subtitle={formatInvoiceReference(invoice)}
          trailing={<Badge {...badge} />}
          onPress={() => navigation.navigate('InvoiceDetail', { id: invoice.id })}
        />
      </Card>
    );
  }
  if (invoice === undefined || !source?.isInvoiceable) return null;
  return (
    <Card isFlush>
      <ListRow
        icon={FilePlus}
        title={t('invoices.create')}
        subtitle={t('invoices.createHint')}
        isWriteAction
        onPress={() => navigation.navigate('InvoiceForm', { refType, refId })}
      />
    </Card>
  );
}
