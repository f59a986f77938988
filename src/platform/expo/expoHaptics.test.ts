import { notificationAsync, selectionAsync } from 'expo-haptics';
import { playHaptic } from './expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

it.each(['success', 'error'])('plays the %s notification', (kind) => {
  playHaptic(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});

it('plays the selection tick', () => {
  playHaptic('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
