import { BackHandler } from 'react-native';
import { subscribeToBackButton } from './backButton';

const subscription = { remove: jest.fn() };
const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);

it('handles the press, so that the navigator does not go back', () => {
  const listener = jest.fn();
  subscribeToBackButton(listener);

  const isHandled = addEventListener.mock.lastCall[1]();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});

it('releases the button on unsubscribing', () => {
  const unsubscribe = subscribeToBackButton(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
