import type { QueryClient } from '@tanstack/react-query';
import type { Client } from '@tidelle/api-client';
import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import { LocalDatabase } from '../database/LocalDatabase';
import { RecordStore } from '../database/RecordStore';
import { createApiClient } from '../services/api/apiClient';
import type { AppServices } from '../services/appServices';
import { AppLock } from '../services/appLock/AppLock';
import { DownloadManager } from '../services/audio/DownloadManager';
import { TrackPlayer } from '../services/audio/TrackPlayer';
import { SessionManager } from '../services/auth/SessionManager';
import { hideToast } from '../services/feedback/toast';
import { NotificationReconciler } from '../services/notifications/NotificationReconciler';
import { SyncScheduler } from '../services/sync/SyncScheduler';
import { createDateStore, type DateState } from '../store/dateStore';
import { createQueryClient, invalidateRecordQueries } from './queryClient';

/** The platform services and the long-lived objects that are built on them. */
export interface Runtime extends AppServices {
  api: Client;
  appLock: AppLock;
  database: LocalDatabase;
  dateStore: StoreApi<DateState>;
  downloads: DownloadManager;
  player: TrackPlayer;
  queryClient: QueryClient;
  reconciler: NotificationReconciler;
  records: RecordStore;
  session: SessionManager;
  sync: SyncScheduler;
}

/** Opens local storage and restores the session. It makes no network request. */
export async function createRuntime(services: AppServices): Promise<Runtime> {
  const { clock } = services;
  const queryClient = createQueryClient();
  const database = new LocalDatabase(services.databaseFile);
  const records = new RecordStore(database, {
    getNow: () => clock.getNow(),
    createMutationId: randomUUID,
  });
  const session = new SessionManager(database, services.secureStorage);
  const api = createApiClient(services.apiUrl, session);
  const sync = new SyncScheduler(api, records, clock);
  const appLock = new AppLock(database, clock);
  const downloads = new DownloadManager(api, services.audioFiles, database, session);
  const player = new TrackPlayer(downloads);
  const reconciler = new NotificationReconciler({ ...services, database });

  records.subscribe((keys) => invalidateRecordQueries(queryClient, keys));
  session.store.subscribe(({ token }) => {
    if (token === null) sync.stop();
  });
  session.addEraseHandler(() => {
    // An Undo action would write the previous owner's record into the new database.
    hideToast();
    sync.resetState();
    appLock.resetState();
    void queryClient.resetQueries();
  });
  session.addEraseHandler(() => reconciler.removeAllNotifications());

  try {
    await session.restoreSession();
    await sync.loadState();
    await appLock.loadState();
  } catch (error) {
    await database.close();
    throw error;
  }
  return {
    ...services,
    api,
    appLock,
    database,
    dateStore: createDateStore(clock),
    downloads,
    player,
    queryClient,
    reconciler,
    records,
    session,
    sync,
  };
}
