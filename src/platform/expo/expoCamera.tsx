import {
  Camera as CameraModule,
  CameraView,
  type BarcodeSettings,
  type CameraCapturedPicture,
} from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, PhotoViewProps, ScannerViewProps } from '../camera';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr'],
};

/** Enough to show a scratch, in a few hundred kilobytes. */
const MAX_PHOTO_EDGE_PX = 1600;
const JPEG_QUALITY = 0.6;

function ScannerView({ isTorchOn, onDetect }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onDetect(data)}
    />
  );
}

/** Returns `picture` as a small JPEG, and leaves no copy of it in the cache directory. */
async function downscalePicture({
  uri,
  width,
  height,
}: CameraCapturedPicture): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    context.resize(width > height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX });
  }
  try {
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    const file = new File(result.uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  } finally {
    context.release();
    new File(uri).delete();
  }
}

function PhotoView({ ref, onReady, onError }: PhotoViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      if (!cameraRef.current) throw new Error('takePhoto was called with no mounted CameraView');
      return downscalePicture(await cameraRef.current.takePictureAsync());
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const expoCamera: Camera = {
  requestPermission: async () => (await CameraModule.requestCameraPermissionsAsync()).granted,
  ScannerView,
  PhotoView,
};
