import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestPlatform } from '../../../test/support/testPlatform';
import { pressControl } from '../../../test/support/userActions';
import { ScreenStack } from '../../navigation/ScreenStack';
import { PlatformContext } from '../../platform/adapters';
import { ToastProvider } from '../feedback';
import { ScannerSheet } from './ScannerSheet';

function ScannerScreen() {
  return <ScannerSheet onScan={jest.fn()} onClose={jest.fn()} />;
}

async function openSettingsAfterRefusal() {
  const platform = createTestPlatform({});
  platform.camera.requestPermission.mockResolvedValue(false);
  render(
    <PlatformContext value={platform}>
      <ToastProvider>
        <NavigationContainer>
          <ScreenStack routes={{ Scanner: { component: ScannerScreen } }} />
        </NavigationContainer>
      </ToastProvider>
    </PlatformContext>,
  );
  await pressControl('Ayarları aç');
  return platform.camera;
}

async function returnToApp() {
  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
}

it('starts the camera once it has been allowed in the settings', async () => {
  const camera = await openSettingsAfterRefusal();
  camera.requestPermission.mockResolvedValue(true);

  await returnToApp();

  expect(await screen.findByLabelText('Scanned code')).toBeOnTheScreen();
});

it('asks again only once for each visit to the settings', async () => {
  const camera = await openSettingsAfterRefusal();

  await returnToApp();
  await returnToApp();

  expect(camera.requestPermission).toHaveBeenCalledTimes(2);
});
