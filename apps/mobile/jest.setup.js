/* global afterEach, jest */

// Registered first. The library's own cleanup waits a task, in which a render that is still
// scheduled would commit outside `act`.
afterEach(() => cleanup());

require('expo-router/testing-library');
const { cleanup, configure } = require('@testing-library/react-native');

// expo-router replaces Reanimated with a mock that lacks what the bottom sheet needs.
jest.dontMock('react-native-reanimated');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// FlashList renders no rows until it has measured its container.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 64 }),
  };
});

// FlashList sets state one animation frame after it mounts, which can be outside any `act` scope.
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks', () => {
  const animationFrames = { requestAnimationFrame: (callback) => callback(Date.now()) };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks'),
    useUnmountAwareAnimationFrame: () => animationFrames,
  };
});

// The test renderer has no native views, so the sheet cannot find the handle of its scroll view.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

configure({ asyncUtilTimeout: 10_000 });
