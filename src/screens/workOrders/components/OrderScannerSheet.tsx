import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction, useToast } from '../../../components/feedback';
import { ScannerSheet } from '../../../components/forms';
import { t } from '../../../i18n';
import { useLazyScannedWorkOrderIdQuery } from '../../../store/endpoints/workOrder.endpoints';

/** Opens the order of a scanned receipt or label. */
export function OrderScannerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const [findOrderId] = useLazyScannedWorkOrderIdQuery();
  const [openOrder] = useAction(async (scannedText: string) => {
    const id = await findOrderId(scannedText).unwrap();
    if (!id) return showToast(t('workOrders.scan.notFound'), 'error');
    onClose();
    navigation.navigate('WorkOrderDetail', { id });
  });
  return <ScannerSheet title={t('workOrders.scan.title')} onScan={openOrder} onClose={onClose} />;
}
