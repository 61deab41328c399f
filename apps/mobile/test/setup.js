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

const {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} = require('react-native-reanimated');

setUpTests();
// @gorhom/bottom-sheet triggers 18 development warnings for each sheet.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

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
