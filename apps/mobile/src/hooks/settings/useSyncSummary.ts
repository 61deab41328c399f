import { formatElapsedTime } from '../../i18n/formatters';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useSession } from '../auth/useSession';
import { useIsOnline } from '../useIsOnline';
import { useSyncStatus } from '../useSyncStatus';

export type SyncSummaryState =
  'signedOut' | 'rejected' | 'offline' | 'failed' | 'pending' | 'synced';

/** Reduces the sync status to the one state that matters most to the user. */
export function useSyncSummary() {
  const { clock } = useRuntime();
  const { token } = useSession();
  const isOnline = useIsOnline();
  const { status, lastSyncedAt, pendingCount, rejectedCount } = useSyncStatus();
  const now = clock.getNow().getTime();

  function getState(): SyncSummaryState {
    if (token === null) return 'signedOut';
    if (rejectedCount > 0) return 'rejected';
    if (!isOnline) return 'offline';
    if (status === 'failed') return 'failed';
    return pendingCount > 0 ? 'pending' : 'synced';
  }

  return {
    state: getState(),
    pendingCount,
    elapsedTime: formatElapsedTime(now - (lastSyncedAt ?? now)),
  };
}
