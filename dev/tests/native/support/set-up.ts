import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { TurboModuleRegistry } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The app runs until its process ends, so its cache expiry timers must not keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `plotside://${path}`,
}));

// The test renderer has no layout, and FlashList renders no row without a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// MapLibre's JavaScript runs over native modules whose methods do nothing.
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) =>
    name.startsWith('MLRN')
      ? new Proxy({}, { get: () => () => ({ remove: () => undefined }) })
      : getEnforcing(name),
  );

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
beforeEach(() => consoleSpies.forEach((spy) => spy.mockClear()));
afterEach(() => consoleSpies.forEach((spy) => expect(spy).not.toHaveBeenCalled()));
