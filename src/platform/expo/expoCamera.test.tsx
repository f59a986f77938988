import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef } from 'react';
import { expoCamera } from './expoCamera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createCachedFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(bytes));
  return file;
}

async function takePhoto(size) {
  const original = createCachedFile('original.jpg', [9, 9, 9]);
  const downscaled = createCachedFile('downscaled.jpg', [1, 2]);
  const image = { saveAsync: async () => downscaled, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  const ref = createRef();
  render(<expoCamera.PhotoView ref={ref} />);
  CameraView.mock.lastCall[0].ref.current = {
    takePictureAsync: async () => ({ uri: original.uri, ...size }),
  };
  const bytes = await ref.current.takePhoto();
  return { bytes, resize: context.resize, files: [original, downscaled] };
}

it('reports a refused permission', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoCamera.requestPermission()).toBe(false);
});

it('reports the text of a scanned barcode', () => {
  const onDetect = jest.fn();
  render(<expoCamera.ScannerView isTorchOn={false} onDetect={onDetect} />);

  CameraView.mock.lastCall[0].onBarcodeScanned({ type: 'ean13', data: '8690000000012' });

  expect(onDetect).toHaveBeenCalledWith('8690000000012');
});

describe('takePhoto', () => {
  it.each([
    [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
    [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
    [{ width: 1200, height: 1600 }, []],
  ])('limits the longer edge of %j to 1600 pixels', async (size, expectedCalls) => {
    const { resize } = await takePhoto(size);

    expect(resize.mock.calls).toEqual(expectedCalls);
  });

  it('returns the downscaled bytes', async () => {
    const { bytes } = await takePhoto({ width: 4000, height: 3000 });

    expect(bytes).toEqual(new Uint8Array([1, 2]));
  });

  it('leaves no file in the cache directory', async () => {
    const { files } = await takePhoto({ width: 4000, height: 3000 });

    expect(files.map(({ exists }) => exists)).toEqual([false, false]);
  });
});
