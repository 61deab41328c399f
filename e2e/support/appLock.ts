import type { Device } from './Device';

/** react-native-web derives `AppState` from the document's visibility. */
export async function setAppVisibility(device: Device, state: 'visible' | 'hidden'): Promise<void> {
  await device.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

export async function enableAppLock(device: Device): Promise<void> {
  await device.openScreen('AppLock');
  await device.tapControl('Lock Tidelle', 'switch');
  await device.expectText('Lock when I leave');
}
