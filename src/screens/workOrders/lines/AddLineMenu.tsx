import Package from 'lucide-react-native/icons/package';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { MenuSheet } from '../../../components/layout';
import { t } from '../../../i18n';
import type { LineDraft } from '../../lines/lineForm.model';

interface AddLineMenuProps {
  onSearchStock: () => void;
  onScanStock: () => void;
  onEnterLine: (draft: LineDraft) => void;
  onClose: () => void;
}

export function AddLineMenu({
  onSearchStock,
  onScanStock,
  onEnterLine,
  onClose,
}: AddLineMenuProps): ReactNode {
  return (
    <MenuSheet
      title={t('workOrders.lines.add')}
      onClose={onClose}
      items={[
        { icon: Package, title: t('workOrders.lines.stockPart'), onPress: onSearchStock },
        { icon: ScanBarcode, title: t('common.scanner.title'), onPress: onScanStock },
        {
          icon: ShoppingBag,
          title: t('workOrders.lines.boughtPart'),
          onPress: () => onEnterLine({ kind: 'part' }),
        },
        { icon: Wrench, title: t('lines.labour'), onPress: () => onEnterLine({ kind: 'labour' }) },
      ]}
    />
  );
}
