import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState } from 'react-native';
import '../test/support/userActions';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
// These two throw on import without their native modules.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://tezgah.example';
  require('../index');
});

async function launchApp() {
  getLocales.mockReturnValue([{ languageCode: 'tr' }]);
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
  await screen.findAllByRole('heading');
}

function emitAppState(appState) {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
}

describe('the production entry', () => {
  it('replaces the splash screen with the sign-in screen', async () => {
    await launchApp();

    expect(screen.getByRole('button', { name: 'Giriş kodu gönder' })).toBeOnTheScreen();
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('adopts the language that was set while the app was in the background', async () => {
    await launchApp();
    getLocales.mockReturnValue([{ languageCode: 'en' }]);

    await act(async () => emitAppState('active'));

    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });
});
