import { StackActions, useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/feedback';
import { t } from '../../../i18n';
import { formatDocumentNumber, joinParts } from '../../../i18n/format';
import type { OrderProps } from '../orderProps';

export function WarrantyOriginBanner({ order: { originalOrder } }: OrderProps): ReactNode {
  const navigation = useNavigation();
  if (!originalOrder) return null;
  return (
    <Banner
      tone="accent"
      icon={ShieldCheck}
      message={joinParts(t('warranty.order'), formatDocumentNumber(originalOrder.number))}
      action={{
        label: t('warranty.openOriginal'),
        onPress: () =>
          navigation.dispatch(StackActions.push('WorkOrderDetail', { id: originalOrder.id })),
      }}
    />
  );
}
