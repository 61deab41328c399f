import type { AuthenticationResult, DeviceLock } from '../../src/services/appLock/deviceLock';

/** Answers every prompt with a preset result, because a browser has no device passcode. */
export class BrowserDeviceLock implements DeviceLock {
  private result: AuthenticationResult = 'authenticated';

  setResult(result: AuthenticationResult): void {
    this.result = result;
  }

  authenticateUser(): Promise<AuthenticationResult> {
    return Promise.resolve(this.result);
  }

  setSnapshotProtection(): Promise<void> {
    return Promise.resolve();
  }
}
