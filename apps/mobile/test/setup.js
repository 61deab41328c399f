/* global afterEach */

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-audio', () => require('./expoAudioMock'));
jest.mock('expo-notifications', () => require('./expoNotificationsMock'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin', firstWeekday: 2, uses24hourClock: true }],
}));
require('@shopify/flash-list/jestSetup');

require('react-native-reanimated').setUpTests();

// This hook must precede Testing Library's own, which yields to the event loop before it unmounts.
// A timer of the app that fires in that interval updates a component outside act().
afterEach(() => testingLibrary.cleanup());
const testingLibrary = require('@testing-library/react-native');

testingLibrary.configure({ asyncUtilTimeout: 15_000 });

const LIBRARY_WARNINGS = new Set([
  // @gorhom/bottom-sheet needs a native view tag, which React Native's mock ScrollView lacks.
  "Couldn't find the scrollable node handle id!",
  // @gorhom/bottom-sheet passes dependency arrays to Reanimated's hooks.
  '[Reanimated] Dependencies should only be used on the web and are always ignored on native. Check DevTools to see the offending code.',
]);
const logWarning = console.warn.bind(console);
console.warn = (...values) => {
  if (!LIBRARY_WARNINGS.has(values[0])) logWarning(...values);
};

// Cache expiry timers must not keep a worker process alive.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => {
    const timer = setTimeout(callback, delay);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

// Hermes lacks these constructors.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'])
  delete Intl[name];
