import { useQuery } from '@tanstack/react-query';
import { listTracks, type Track } from '@tidelle/api-client';

import type { LocalValue } from '../../database/localValues';
import { saveLocalValue } from '../../runtime/localQuery';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useLocalValue } from '../useLocalQuery';

const CACHED_TRACKS: LocalValue<Track[] | null> = { key: 'cachedTracks', defaultValue: null };

/** Returns the server's library, or its last known state until a request succeeds. */
export function useTracks() {
  const runtime = useRuntime();
  const cacheQuery = useLocalValue(CACHED_TRACKS);
  const { data, error, refetch } = useQuery({
    queryKey: ['tracks'],
    queryFn: async ({ signal }) => {
      const { tracks } = (await listTracks({ client: runtime.api, signal })).data;
      await saveLocalValue(runtime, CACHED_TRACKS, tracks);
      return tracks;
    },
  });
  return {
    data: data ?? cacheQuery.data ?? undefined,
    error: cacheQuery.isPending ? null : error,
    refetch,
  };
}
