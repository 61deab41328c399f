import type { Client } from '@tidelle/api-client';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import { readLocalValue, writeLocalValue } from '../../database/localValues';
import type { RecordStore } from '../../database/RecordStore';
import { LAST_SYNCED_AT } from '../../database/repositories/syncRepository';
import { calculateBackoffDelay } from '../api/backoff';
import type { Clock } from '../time/clock';
import { syncRecords } from './syncRecords';

const EDIT_DEBOUNCE_MS = 800;

interface SyncState {
  status: 'idle' | 'syncing' | 'failed';
  /** Epoch milliseconds; `null` until the first pull has finished. */
  lastSyncedAt: number | null;
  /** Records received by the current or last run. */
  pulledRecordCount: number;
}

/** Runs one sync at a time between `start` and `stop`, and retries failures with backoff. */
export class SyncScheduler {
  readonly store = createStore<SyncState>(() => ({
    status: 'idle',
    lastSyncedAt: null,
    pulledRecordCount: 0,
  }));
  private readonly mutex = new Mutex();
  private abortController: AbortController | null = null;
  private queuedRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly api: Client,
    private readonly records: RecordStore,
    private readonly clock: Clock,
  ) {
    records.subscribe((_keys, origin) => {
      if (origin === 'local') this.scheduleSync(EDIT_DEBOUNCE_MS);
    });
  }

  async loadState(): Promise<void> {
    const lastSyncedAt = await this.records.database.read((queries) =>
      readLocalValue(queries, LAST_SYNCED_AT),
    );
    this.store.setState({ lastSyncedAt });
  }

  resetState(): void {
    this.store.setState(this.store.getInitialState());
  }

  start(): void {
    this.abortController ??= new AbortController();
    void this.runSync();
  }

  stop(): void {
    this.abortController?.abort();
    this.abortController = null;
    clearTimeout(this.timer);
  }

  /** Resolves after a run that began after this call. A failure sets `status` and never rejects. */
  runSync(): Promise<void> {
    this.queuedRun ??= this.mutex.runExclusive(async () => {
      this.queuedRun = null;
      if (this.abortController) await this.executeRun(this.abortController.signal);
    });
    return this.queuedRun;
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.abortController) this.timer = setTimeout(() => void this.runSync(), delayMs);
  }

  private async executeRun(signal: AbortSignal): Promise<void> {
    const { api, records, store } = this;
    const onPagePulled = (recordCount: number) =>
      store.setState((state) => ({ pulledRecordCount: state.pulledRecordCount + recordCount }));
    clearTimeout(this.timer);
    store.setState({ status: 'syncing', pulledRecordCount: 0 });
    try {
      await syncRecords({ api, records, signal, onPagePulled });
      if (signal.aborted) throw new Error('sync was aborted');
      const lastSyncedAt = this.clock.getNow().getTime();
      await records.database.write((queries) =>
        writeLocalValue(queries, LAST_SYNCED_AT, lastSyncedAt),
      );
      this.failureCount = 0;
      store.setState({ status: 'idle', lastSyncedAt });
    } catch {
      this.failureCount += 1;
      store.setState({ status: signal.aborted ? 'idle' : 'failed' });
      this.scheduleSync(calculateBackoffDelay(this.failureCount));
    }
  }
}
