import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  DEFAULT_PROFILE,
  DISCLAIMER_VERSION,
  toInstant,
  type LocalDate,
  type Profile,
} from '@tidelle/core';
import axios from 'axios';
import { useEffect } from 'react';

import { FakeNotifier } from '../dev/FakeNotifier';
import { App } from '../src/App';
import { writeLocalValue } from '../src/database/localValues';
import type { RecordEditor } from '../src/database/RecordEditor';
import { LAST_SYNCED_AT } from '../src/database/repositories/syncRepository';
import type { RootStackParamList } from '../src/navigation/RootStack';
import { createRuntime, type Runtime } from '../src/runtime/runtime';
import { useRuntime } from '../src/runtime/RuntimeContext';
import { createDeviceServices, type AppServices } from '../src/services/appServices';
import { FakeApi, TEST_ACCOUNT } from './FakeApi';
import { createMemoryDatabaseFile } from './memoryDatabaseFile';
import { createMemorySecureStorage } from './memorySecureStorage';

type PeriodDates = [startDate: LocalDate, endDate?: LocalDate];

/** Predicts a 30-day cycle and a next start on 2026-12-01. */
export const BASE_PERIODS: PeriodDates[] = [
  ['2026-09-03', '2026-09-07'],
  ['2026-10-02', '2026-10-05'],
  ['2026-11-01', '2026-11-05'],
];

export interface DeviceOptions {
  today?: LocalDate;
  isSignedIn?: boolean;
  periods?: PeriodDates[];
  profile?: Partial<Profile>;
  seedRecords?: (editor: RecordEditor) => Promise<unknown>;
  api?: FakeApi;
  services?: Partial<AppServices>;
}

interface MountedApp {
  runtime: Runtime;
  navigation: { dispatch(action: { type: string; payload: object }): void };
}

function AppObserver({ onMount }: { onMount: (app: MountedApp) => void }) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  useEffect(() => onMount({ runtime, navigation }), [navigation, onMount, runtime]);
  return null;
}

/** A phone whose storage survives `restart`. It runs the whole app with real navigation and SQLite. */
export class TestDevice {
  now: Date;
  timeZone = 'Europe/Berlin';
  readonly api: FakeApi;
  readonly notifier: FakeNotifier;
  readonly services: AppServices;
  private mountedApp: MountedApp | undefined;

  constructor({ today = '2026-11-10', api = new FakeApi(), services }: DeviceOptions) {
    const clock = {
      getNow: () => new Date(this.now),
      getTimeZone: () => this.timeZone,
      getWeekStart: () => 1,
    };
    this.now = toInstant(today, '12:00');
    this.api = api;
    this.notifier = new FakeNotifier(clock);
    this.services = {
      ...createDeviceServices('https://api.tidelle.test'),
      clock,
      databaseFile: createMemoryDatabaseFile(),
      notifier: this.notifier,
      secureStorage: createMemorySecureStorage(),
      ...services,
    };
    axios.defaults.adapter = api.adapter;
  }

  get runtime(): Runtime {
    return this.getMountedApp().runtime;
  }

  async launch(): Promise<void> {
    this.mountedApp = undefined;
    onlineManager.setOnline(this.api.isReachable);
    // A new services object gets a new runtime, as a new process does.
    await render(
      <App services={{ ...this.services }}>
        <AppObserver
          onMount={(app) => {
            this.mountedApp = app;
          }}
        />
      </App>,
    );
    await waitFor(() => this.getMountedApp());
  }

  async restart(): Promise<void> {
    await screen.unmount();
    await this.launch();
  }

  async openScreen<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): Promise<void> {
    await act(async () =>
      this.getMountedApp().navigation.dispatch({ type: 'NAVIGATE', payload: { name, params } }),
    );
  }

  async setTime(date: LocalDate, time = '12:00'): Promise<void> {
    this.now = toInstant(date, time);
    await act(async () => this.runtime.dateStore.getState().refreshDate());
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.api.isReachable = isOnline;
    await act(async () => onlineManager.setOnline(isOnline));
  }

  async runSync(): Promise<void> {
    await act(() => this.runtime.sync.runSync());
  }

  private getMountedApp(): MountedApp {
    if (!this.mountedApp) throw new Error('App is not mounted');
    return this.mountedApp;
  }
}

/** By default the device is signed in, onboarded and has `BASE_PERIODS`. */
export async function createTestDevice(options: DeviceOptions = {}): Promise<TestDevice> {
  const { isSignedIn = true, periods = BASE_PERIODS, profile, seedRecords } = options;
  const device = new TestDevice(options);
  if (!isSignedIn) return device;

  const { records, session } = await createRuntime(device.services);
  await session.startSession({ account: TEST_ACCOUNT, token: 'test-token' });
  await records.edit(async (editor) => {
    await writeLocalValue(editor.queries, LAST_SYNCED_AT, device.now.getTime());
    await editor.saveRecord('profile', {
      ...DEFAULT_PROFILE,
      disclaimerVersion: DISCLAIMER_VERSION,
      disclaimerAcceptedAt: '2026-09-03T10:00:00Z',
      ...profile,
    });
    await editor.saveRecords(
      'cycle',
      periods.map(([startDate, endDate = null]) => ({
        startDate,
        endDate,
        excluded: false,
        lengthConfirmed: false,
        loggedOn: startDate,
      })),
    );
    await seedRecords?.(editor);
  });
  return device;
}

export async function launchApp(options?: DeviceOptions): Promise<TestDevice> {
  const device = await createTestDevice(options);
  await device.launch();
  return device;
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
