import 'react-native-gesture-handler/jestSetup';

// React captures a stack for each element that it creates, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'tr' }] }));

// The package's index loads some 60 components, which would add seconds to every test file.
jest.mock('@gluestack-ui/themed', () => ({
  ...require('@gluestack-style/react'),
  ...require('@gluestack-ui/themed/build/components/Box'),
  ...require('@gluestack-ui/themed/build/components/Spinner'),
}));

// Jest has no layout, so a list is told that its window holds every row of its first pages.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// The test renderer has no native views, so a sheet is given a handle for its scroll view.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
