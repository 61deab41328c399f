import { createStore } from 'zustand';

import type { LocalDatabase } from '../../database/LocalDatabase';
import { readLocalValue, writeLocalValue, type LocalValue } from '../../database/localValues';
import type { Clock } from '../time/clock';

export interface AppLockSettings {
  isEnabled: boolean;
  /** Time in the background after which the app locks. */
  timeoutMinutes: number;
}

interface AppLockState {
  settings: AppLockSettings;
  isLocked: boolean;
  isForeground: boolean;
}

const APP_LOCK_SETTINGS: LocalValue<AppLockSettings> = {
  key: 'appLockSettings',
  defaultValue: { isEnabled: false, timeoutMinutes: 0 },
};

/** Decides when the app is locked. Callers authenticate the user before `releaseLock`. */
export class AppLock {
  readonly store = createStore<AppLockState>(() => ({
    settings: APP_LOCK_SETTINGS.defaultValue,
    isLocked: false,
    isForeground: false,
  }));
  private backgroundedAt: number | null = null;

  constructor(
    private readonly database: LocalDatabase,
    private readonly clock: Pick<Clock, 'getNow'>,
  ) {}

  /** Reads the stored settings and locks when they are enabled. */
  async loadState(): Promise<void> {
    const settings = await this.database.read((queries) =>
      readLocalValue(queries, APP_LOCK_SETTINGS),
    );
    this.store.setState({ settings, isLocked: settings.isEnabled });
  }

  resetState(): void {
    this.store.setState({ settings: APP_LOCK_SETTINGS.defaultValue, isLocked: false });
  }

  async updateSettings(changes: Partial<AppLockSettings>): Promise<void> {
    const settings = { ...this.store.getState().settings, ...changes };
    await this.database.write((queries) => writeLocalValue(queries, APP_LOCK_SETTINGS, settings));
    this.store.setState({ settings });
  }

  releaseLock(): void {
    // Android's passcode prompt backgrounds the app; returning from it must not lock again.
    this.backgroundedAt = null;
    this.store.setState({ isLocked: false });
  }

  /** `appState` comes from React Native's `AppState`; an unknown value counts as foreground. */
  handleAppStateChange(appState: string | null | undefined): void {
    const isForeground = appState !== 'background' && appState !== 'inactive';
    const isLocked = this.store.getState().isLocked || (isForeground && this.hasTimedOut());
    if (appState === 'background') this.backgroundedAt ??= this.clock.getNow().getTime();
    if (isForeground) this.backgroundedAt = null;
    this.store.setState({ isForeground, isLocked });
  }

  private hasTimedOut(): boolean {
    const { isEnabled, timeoutMinutes } = this.store.getState().settings;
    if (!isEnabled || this.backgroundedAt === null) return false;
    const elapsedMs = this.clock.getNow().getTime() - this.backgroundedAt;
    // A negative value means that the device clock was set back.
    return elapsedMs < 0 || elapsedMs >= timeoutMinutes * 60_000;
  }
}
