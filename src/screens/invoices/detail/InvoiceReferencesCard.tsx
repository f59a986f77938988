import { useNavigation } from '@react-navigation/native';
import type { Invoice } from '@tezgah/domain';
import Hash from 'lucide-react-native/icons/hash';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Card, DividedList } from '../../../components/common';
import { ListRow } from '../../../components/list';
import { t } from '../../../i18n';
import { formatDocumentTitle } from '../../../i18n/format';
import { DETAIL_ROUTE_BY_REF_TYPE } from '../../../routes';
import { useInvoiceSourceQuery } from '../../../store/endpoints/invoice.endpoints';

export function InvoiceReferencesCard({ invoice }: { invoice: Invoice }): ReactNode {
  const { refType, refId, uuid } = invoice;
  const navigation = useNavigation();
  const { data: source } = useInvoiceSourceQuery({ refType, refId });
  return (
    <Card isFlush>
      <DividedList>
        <ListRow
          icon={refType === 'sale' ? ShoppingBag : Wrench}
          title={formatDocumentTitle(refType, source?.number ?? null)}
          subtitle={source?.customer?.name}
          onPress={() => navigation.navigate(DETAIL_ROUTE_BY_REF_TYPE[refType], { id: refId })}
        />
        {uuid !== null && (
          <ListRow icon={Hash} tone="neutral" title={t('invoices.uuid')} subtitle={uuid} />
        )}
      </DividedList>
    </Card>
  );
}
