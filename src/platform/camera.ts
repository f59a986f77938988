import type { ComponentType } from 'react';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a barcode or QR code. */
  onDetect: (code: string) => void;
}

export interface Camera {
  /** Asks the user if needed, and returns whether the camera may be used. */
  requestPermission: () => Promise<boolean>;
  /** A camera preview that fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}
