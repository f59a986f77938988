import { useNavigation } from '@react-navigation/native';
import { toShopDay } from '@tezgah/domain';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { PagedList } from '../../../components/list';
import { t } from '../../../i18n';
import { formatRelativeDay } from '../../../i18n/format';
import { useSalesInfiniteQuery } from '../../../store/endpoints/sale.endpoints';
import { useRequestSync } from '../../../store/hooks';
import { useShop } from '../../../store/shopContext';
import { SaleCard } from './SaleCard';

interface CustomerSaleListProps {
  customerId: string;
  header: ReactNode;
}

/** The sales to a customer, under `header`. */
export function CustomerSaleList({ customerId, header }: CustomerSaleListProps): ReactNode {
  const navigation = useNavigation();
  const { today } = useShop();
  const requestSync = useRequestSync();
  return (
    <PagedList
      query={useSalesInfiniteQuery({ customerId, filter: 'all' })}
      header={header}
      renderRow={(sale) => (
        <SaleCard
          sale={{ ...sale, customerName: null }}
          timeText={formatRelativeDay(toShopDay(sale.at), today)}
        />
      )}
      emptyState={{
        icon: ShoppingBag,
        title: t('sales.empty.title'),
        message: t('sales.empty.customerMessage'),
        action: {
          label: t('sales.add'),
          icon: Plus,
          isWriteAction: true,
          onPress: () => navigation.navigate('NewSale', { customerId }),
        },
      }}
      onRefresh={requestSync}
    />
  );
}
