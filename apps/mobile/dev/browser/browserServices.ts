import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from '../../src/services/appServices';
import { DevClock } from '../DevClock';
import { FakeNotifier } from '../FakeNotifier';
import { BrowserAppleAuth } from './BrowserAppleAuth';
import { BrowserAudioFiles } from './BrowserAudioFiles';
import { BrowserAuthBrowser } from './BrowserAuthBrowser';
import { BrowserDeviceLock } from './BrowserDeviceLock';
import { BrowserFilePicker } from './BrowserFilePicker';
import { BrowserFileSharer } from './BrowserFileSharer';
import { BrowserLinkSharer } from './BrowserLinkSharer';
import { BrowserTimePicker } from './BrowserTimePicker';
import { installPolyfills } from './polyfills';

class BrowserClock extends DevClock {
  // In a browser, expo-localization numbers Monday as 1 instead of Sunday.
  override getWeekStart(): number {
    return (super.getWeekStart() + 1) % 7;
  }
}

/** Stand-ins for the native modules that a browser lacks. */
export function createBrowserServices(apiUrl: string): Partial<AppServices> {
  installPolyfills();
  const clock = new BrowserClock();
  return {
    appleAuth: new BrowserAppleAuth(apiUrl),
    audioFiles: new BrowserAudioFiles(),
    authBrowser: new BrowserAuthBrowser(),
    clock,
    deviceLock: new BrowserDeviceLock(),
    filePicker: new BrowserFilePicker(),
    fileSharer: new BrowserFileSharer(),
    linkSharer: new BrowserLinkSharer(),
    notifier: new FakeNotifier(clock, localStorage),
    secureStorage: AsyncStorage,
    timePicker: new BrowserTimePicker(),
  };
}
