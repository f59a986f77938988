import { setItemAsync } from 'expo-secure-store';
import { expoSecureStorage } from './expoSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('stores an item for this phone only, and writable while the screen is locked', async () => {
  await expoSecureStorage.setItem('session', '{}');

  expect(setItemAsync).toHaveBeenCalledWith('session', '{}', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
