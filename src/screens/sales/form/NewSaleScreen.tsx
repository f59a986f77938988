import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../routes';
import { SaleForm } from './SaleForm';

export function NewSaleScreen({ navigation, route }: ScreenProps<'NewSale'>): ReactNode {
  return (
    <SaleForm
      draft={{ customerId: route.params?.customerId }}
      onSaved={(id, change) => navigation.replace('SaleReceipt', { id, change })}
    />
  );
}
