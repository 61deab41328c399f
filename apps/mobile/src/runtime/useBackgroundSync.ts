import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { getAccount } from '@tidelle/api-client';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { eraseDeletedAccount, isAccountDeleted } from '../services/auth/deletedAccount';
import { useRuntime } from './RuntimeContext';

/** Syncs records and the account at launch, after sign-in, on foreground and on reconnect. */
export function useBackgroundSync(): void {
  const { api, secureStorage, session, sync } = useRuntime();
  const token = useStore(session.store, (state) => state.token);
  const hasAccount = useStore(session.store, (state) => state.account !== null);

  useEffect(() => {
    if (token === null) return;
    // Losing focus also syncs, because the timer after an edit stops in the background.
    const unsubscribeFromFocus = focusManager.subscribe(() => void sync.runSync());
    const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
      if (isOnline) void sync.runSync();
    });
    sync.start();
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      sync.stop();
    };
  }, [sync, token]);

  useQuery({
    queryKey: ['account'],
    enabled: token !== null,
    queryFn: async ({ signal }) => {
      const { data: account } = await getAccount({ client: api, signal });
      await session.cacheAccount(account);
      return account;
    },
  });

  useQuery({
    queryKey: ['accountDeletion'],
    enabled: hasAccount && token === null,
    queryFn: async ({ signal }) => {
      const auth = (await secureStorage.getItem('rejectedToken')) ?? undefined;
      const isDeleted = await getAccount({ client: api, auth, signal }).then(
        () => false,
        isAccountDeleted,
      );
      if (isDeleted) await eraseDeletedAccount(session);
      return isDeleted;
    },
  });
}
