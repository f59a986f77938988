import { useNavigation } from '@react-navigation/native';
import { countDaysUntilInvoiceDue } from '@tezgah/domain';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Button, Card, DividedList, Row, SectionTitle, Text } from '../../../components/common';
import { QueryContent } from '../../../components/feedback';
import { Sheet } from '../../../components/layout';
import { ListRow } from '../../../components/list';
import type { InvoiceCandidate } from '../../../database/queries/invoiceCandidate.queries';
import { t } from '../../../i18n';
import { formatAmount, formatDocumentTitle } from '../../../i18n/format';
import { useInvoiceCandidatesQuery } from '../../../store/endpoints/invoice.endpoints';
import { useShop } from '../../../store/shopContext';

interface CandidateListProps {
  candidates: InvoiceCandidate[];
  onSelect: (candidate: InvoiceCandidate) => void;
}

function CandidateList({ candidates, onSelect }: CandidateListProps): ReactNode {
  const { today } = useShop();
  if (candidates.length === 0) return <Text color="textMuted">{t('invoices.picker.empty')}</Text>;
  return (
    <Card isFlush>
      <DividedList>
        {candidates.map((candidate) => {
          const dayCount = countDaysUntilInvoiceDue(candidate.postedAt, today);
          return (
            <ListRow
              key={candidate.refId}
              icon={candidate.refType === 'sale' ? ShoppingBag : Wrench}
              title={formatDocumentTitle(candidate.refType, candidate.number)}
              subtitle={candidate.customerName ?? t('invoices.buyer.anonymous')}
              value={formatAmount(candidate.total)}
              valueCaption={t(
                dayCount === 0 ? 'invoices.picker.lastDay' : 'invoices.picker.daysLeft',
                { dayCount },
              )}
              onPress={() => onSelect(candidate)}
            />
          );
        })}
      </DividedList>
    </Card>
  );
}

interface NewInvoiceSheetProps {
  /** Limits the offered documents to those of one customer. */
  customerId?: string;
  onClose: () => void;
}

/** Asks which sale or work order to invoice. */
export function NewInvoiceSheet({ customerId, onClose }: NewInvoiceSheetProps): ReactNode {
  const navigation = useNavigation();
  const candidatesQuery = useInvoiceCandidatesQuery({ today: useShop().today, customerId });

  function openSales(): void {
    onClose();
    navigation.navigate('Sales');
  }

  function openWorkOrders(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'WorkOrders', params: { filter: 'all' } }, { pop: true });
  }

  function openForm({ refType, refId }: InvoiceCandidate): void {
    onClose();
    navigation.navigate('InvoiceForm', { refType, refId });
  }

  return (
    <Sheet title={t('invoices.picker.title')} onClose={onClose}>
      <Row>
        <Button
          variant="secondary"
          icon={ShoppingBag}
          label={t('invoices.picker.sales')}
          onPress={openSales}
          isFlexible
        />
        <Button
          variant="secondary"
          icon={Wrench}
          label={t('invoices.picker.workOrders')}
          onPress={openWorkOrders}
          isFlexible
        />
      </Row>
      <SectionTitle title={t('invoices.picker.recent')} />
      <QueryContent query={candidatesQuery}>
        {(candidates) => <CandidateList candidates={candidates} onSelect={openForm} />}
      </QueryContent>
    </Sheet>
  );
}
