import NetInfo from '@react-native-community/netinfo';
import { configureReachability, subscribeToReconnection } from './reachability';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('probes the server’s health on both platforms', () => {
  configureReachability('https://tezgah.example');

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://tezgah.example/health',
    useNativeReachability: false,
  });
});

it.each([
  { states: [true, true], expectedCount: 0 },
  { states: [false, null], expectedCount: 0 },
  { states: [false, null, true, true], expectedCount: 1 },
  { states: [false, true, false, true], expectedCount: 2 },
])('reports $expectedCount reconnections for $states', ({ states, expectedCount }) => {
  const listener = jest.fn();
  subscribeToReconnection(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  for (const isInternetReachable of states) emitState({ isInternetReachable });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
