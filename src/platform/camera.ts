import type { ComponentType, Ref } from 'react';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a barcode or QR code. */
  onDetect: (code: string) => void;
}

export interface PhotoCapture {
  /** Returns a downscaled JPEG. */
  takePhoto: () => Promise<Uint8Array>;
}

export interface PhotoViewProps {
  ref: Ref<PhotoCapture>;
  /** Called once `takePhoto` may be used. */
  onReady: () => void;
  /** Called if the camera cannot start. */
  onError: () => void;
}

export interface Camera {
  /** Asks the user if needed, and returns whether the camera may be used. */
  requestPermission: () => Promise<boolean>;
  /** A camera preview that fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
  /** A camera preview that fills its parent and takes photos. */
  PhotoView: ComponentType<PhotoViewProps>;
}
