import 'react-native-gesture-handler/jestSetup';

// The preset's mock of this function records every call, and React makes several per component.
performance.now = Date.now;

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({x: 0, y: 0, width: 400, height: 900});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureViewport,
    measureFirstChildLayout: () => ({x: 0, y: 0, width: 400, height: 0}),
    measureItemLayout: () => ({x: 0, y: 0, width: 400, height: 90}),
  };
});
