import { useNavigation } from '@react-navigation/native';
import type { Invoice } from '@tezgah/domain';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/common';
import { RecordCard } from '../../../components/list';
import { toInvoiceCardView } from '../invoice.view';

interface InvoiceCardProps {
  invoice: Invoice;
  timeText: string;
}

export function InvoiceCard({ invoice, timeText }: InvoiceCardProps): ReactNode {
  const navigation = useNavigation();
  const view = toInvoiceCardView(invoice, timeText);
  return (
    <RecordCard
      leading={<IconTile icon={FileText} tone={view.badge?.tone} />}
      onPress={() => navigation.navigate('InvoiceDetail', { id: invoice.id })}
      {...view}
    />
  );
}
