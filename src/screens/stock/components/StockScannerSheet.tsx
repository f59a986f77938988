import { useIsFocused } from '@react-navigation/native';
import type { StockItem } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { ScannerSheet } from '../../../components/forms';
import { useBarcodeLookup } from '../useBarcodeLookup';

interface StockScannerSheetProps {
  /** The sheet stays open, so that several items can be scanned in a row. */
  onSelect: (item: StockItem) => void;
  onClose: () => void;
  /** Shown under the camera. */
  children?: ReactNode;
}

/** Scans stock items. An unknown barcode offers a new item, which is selected once it is saved. */
export function StockScannerSheet({ onSelect, ...sheetProps }: StockScannerSheetProps): ReactNode {
  const isFocused = useIsFocused();
  const lookUpBarcode = useBarcodeLookup(onSelect);
  return isFocused && <ScannerSheet onScan={lookUpBarcode} {...sheetProps} />;
}
