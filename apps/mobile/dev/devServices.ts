import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createExpoDatabaseFile } from '../src/database/expoDatabaseFile';
import { createDeviceServices, type AppServices } from '../src/services/appServices';
import { createBrowserServices } from './browser/browserServices';
import { DevClock } from './DevClock';
import { FakeBilling } from './FakeBilling';

function getApiUrl(): string {
  // The server listens one port below the preview: 8080 for Expo's 8081, and likewise in tests.
  if (Platform.OS === 'web') return `http://${location.hostname}:${Number(location.port) - 1}`;
  // hostUri names the machine that serves the bundle, which also runs the development server.
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:8080`;
}

export function createDevServices(): AppServices {
  const apiUrl = getApiUrl();
  return {
    ...createDeviceServices(apiUrl),
    billing: new FakeBilling(apiUrl),
    clock: new DevClock(),
    // Neither Expo Go nor a browser has SQLCipher.
    databaseFile: createExpoDatabaseFile('tidelle-dev.db'),
    ...(Platform.OS === 'web' ? createBrowserServices(apiUrl) : {}),
  };
}
