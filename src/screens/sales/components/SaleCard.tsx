import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RecordCard } from '../../../components/list';
import type { SaleSummary } from '../../../database/queries/saleList.queries';
import { toSaleCardView } from '../sale.view';

export function SaleCard({ sale, timeText }: { sale: SaleSummary; timeText: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <RecordCard
      onPress={() => navigation.navigate('SaleDetail', { id: sale.id })}
      {...toSaleCardView(sale, timeText)}
    />
  );
}
