import { createMemoryDatabaseFile } from '../../../test/memoryDatabaseFile';
import { LocalDatabase } from '../../database/LocalDatabase';
import { AppLock, type AppLockSettings } from './AppLock';

async function createUnlockedFixture(settings: Partial<AppLockSettings> = {}) {
  const now = new Date('2026-11-10T12:00:00Z');
  const appLock = new AppLock(new LocalDatabase(createMemoryDatabaseFile()), { getNow: () => now });
  await appLock.updateSettings({ isEnabled: true, ...settings });
  return { appLock, advanceTime: (durationMs: number) => now.setTime(now.getTime() + durationMs) };
}

it.each([
  { timeoutMinutes: 0, elapsedMs: 0, isLocked: true },
  { timeoutMinutes: 1, elapsedMs: 59_999, isLocked: false },
  { timeoutMinutes: 1, elapsedMs: 60_000, isLocked: true },
  { timeoutMinutes: 5, elapsedMs: -1, isLocked: true },
])(
  'sets isLocked to $isLocked after $elapsedMs ms of a $timeoutMinutes-minute timeout',
  async ({ timeoutMinutes, elapsedMs, isLocked }) => {
    const { appLock, advanceTime } = await createUnlockedFixture({ timeoutMinutes });

    appLock.handleAppStateChange('background');
    advanceTime(elapsedMs);
    appLock.handleAppStateChange('active');

    expect(appLock.store.getState().isLocked).toBe(isLocked);
  },
);

it('does not lock while disabled', async () => {
  const { appLock } = await createUnlockedFixture({ isEnabled: false });

  appLock.handleAppStateChange('background');
  appLock.handleAppStateChange('active');

  expect(appLock.store.getState().isLocked).toBe(false);
});

it('does not lock after a system dialog made the app inactive', async () => {
  const { appLock } = await createUnlockedFixture();

  appLock.handleAppStateChange('inactive');
  appLock.handleAppStateChange('active');

  expect(appLock.store.getState().isLocked).toBe(false);
});

it('does not lock on return from a successful passcode prompt', async () => {
  const { appLock } = await createUnlockedFixture();

  appLock.handleAppStateChange('background');
  appLock.releaseLock();
  appLock.handleAppStateChange('active');

  expect(appLock.store.getState().isLocked).toBe(false);
});
