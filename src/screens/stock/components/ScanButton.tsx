import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/common';
import { t } from '../../../i18n';

/** Opens the scanner from inside an input. */
export function ScanButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <IconButton
      icon={ScanBarcode}
      variant="plain"
      label={t('common.scanner.title')}
      onPress={onPress}
    />
  );
}
