import { useEffect, useImperativeHandle } from 'react';
import { TextInput } from 'react-native';

export const TEST_PHOTO = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x80, 0xff, 0xd9);

/** A camera that scans typed text, and whose photos are the results of its `takePhoto` mock. */
export function createTestCamera() {
  const takePhoto = jest.fn(async () => TEST_PHOTO);

  function PhotoView({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => onReady(), [onReady]);
    return null;
  }

  return {
    takePhoto,
    requestPermission: jest.fn(async () => true),
    ScannerView: ({ onDetect }) => <TextInput aria-label="Scanned code" onChangeText={onDetect} />,
    PhotoView,
  };
}
