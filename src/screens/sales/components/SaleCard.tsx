import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/common';
import { RecordCard } from '../../../components/list';
import type { SaleSummary } from '../../../database/queries/saleList.queries';
import { toSaleCardView } from '../sale.view';

export function SaleCard({ sale, timeText }: { sale: SaleSummary; timeText: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <RecordCard
      leading={<IconTile icon={ShoppingBag} />}
      onPress={() => navigation.navigate('SaleDetail', { id: sale.id })}
      {...toSaleCardView(sale, timeText)}
    />
  );
}
