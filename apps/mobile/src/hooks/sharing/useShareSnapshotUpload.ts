import { saveShareSnapshot } from '@tidelle/api-client';
import { useEffect } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { readShareSnapshot } from '../../services/sharing/shareSnapshot';
import { useSession } from '../auth/useSession';
import { createShareListQuery } from './useShares';

/** Uploads the viewer page's snapshot after each sync that changes it, while the user has a link. */
export function useShareSnapshotUpload(): void {
  const { api, clock, database, queryClient, sync } = useRuntime();
  const { token } = useSession();

  useEffect(() => {
    if (token === null) return;
    const abortController = new AbortController();
    let lastFingerprint: string | undefined;

    async function uploadChangedSnapshot() {
      const { snapshot, fingerprint } = await database.read((queries) =>
        readShareSnapshot(queries, clock.getTimeZone()),
      );
      if (fingerprint === lastFingerprint) return;
      // The list is fetched each time, because another device can have created a link.
      const { shares } = await queryClient.query(createShareListQuery(api));
      if (shares.length > 0)
        await saveShareSnapshot({ client: api, body: snapshot, signal: abortController.signal });
      lastFingerprint = fingerprint;
    }

    const unsubscribe = sync.store.subscribe(({ status }, previousState) => {
      if (previousState.status !== 'syncing' || status !== 'idle') return;
      // The next sync retries a failure. Until then the server withholds an outdated snapshot.
      uploadChangedSnapshot().catch(() => undefined);
    });
    return () => {
      unsubscribe();
      abortController.abort();
    };
  }, [api, clock, database, queryClient, sync, token]);
}
