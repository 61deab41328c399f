import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { getAccount } from '@tidelle/api-client';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './RuntimeContext';

/** Syncs records and the account at launch, after sign-in, on foreground and on reconnect. */
export function useBackgroundSync(): void {
  const { api, session, sync } = useRuntime();
  const token = useStore(session.store, (state) => state.token);

  useEffect(() => {
    if (token === null) return;
    const handleAvailability = (isAvailable: boolean) => {
      if (isAvailable) void sync.runSync();
    };
    const unsubscribeFromFocus = focusManager.subscribe(handleAvailability);
    const unsubscribeFromNetwork = onlineManager.subscribe(handleAvailability);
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
}
