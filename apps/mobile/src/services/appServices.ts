import { createEncryptedDatabaseFile } from '../database/encryptedDatabaseFile';
import type { DatabaseFile } from '../database/LocalDatabase';
import { createDeviceLock, type DeviceLock } from './appLock/deviceLock';
import { createAudioFiles, type AudioFiles } from './audio/audioFiles';
import { createAppleAuth, type AppleAuth } from './auth/appleAuth';
import type { Billing } from './billing/billing';
import { UnavailableBilling } from './billing/UnavailableBilling';
import { createFilePicker, type FilePicker } from './files/filePicker';
import { createFileSharer, type FileSharer } from './files/fileSharer';
import { createAuthBrowser, type AuthBrowser } from './googleCalendar/authBrowser';
import { createTimePicker, type TimePicker } from './habits/timePicker';
import { ExpoNotifier } from './notifications/ExpoNotifier';
import type { Notifier } from './notifications/notifier';
import { createLinkSharer, type LinkSharer } from './sharing/linkSharer';
import { createSecureStorage, type SecureStorage } from './storage/secureStorage';
import { systemClock, type Clock } from './time/clock';

/** The platform capabilities that an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  appleAuth: AppleAuth;
  audioFiles: AudioFiles;
  authBrowser: AuthBrowser;
  billing: Billing;
  clock: Clock;
  databaseFile: DatabaseFile;
  deviceLock: DeviceLock;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  linkSharer: LinkSharer;
  notifier: Notifier;
  secureStorage: SecureStorage;
  timePicker: TimePicker;
}

/** Returns the real adapters. Construction has no side effects. */
export function createDeviceServices(apiUrl: string): AppServices {
  const secureStorage = createSecureStorage();
  return {
    apiUrl,
    appleAuth: createAppleAuth(),
    audioFiles: createAudioFiles(),
    authBrowser: createAuthBrowser(),
    billing: new UnavailableBilling(),
    clock: systemClock,
    databaseFile: createEncryptedDatabaseFile(secureStorage),
    deviceLock: createDeviceLock(),
    filePicker: createFilePicker(),
    fileSharer: createFileSharer(),
    linkSharer: createLinkSharer(),
    notifier: new ExpoNotifier(),
    secureStorage,
    timePicker: createTimePicker(),
  };
}
