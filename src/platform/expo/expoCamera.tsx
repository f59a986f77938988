import { Camera as CameraModule, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ScannerViewProps } from '../camera';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr'],
};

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

export const expoCamera: Camera = {
  requestPermission: async () => (await CameraModule.requestCameraPermissionsAsync()).granted,
  ScannerView,
};
