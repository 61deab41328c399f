import { focusManager, useInfiniteQuery } from '@tanstack/react-query';
import type { GroupSlug } from '@tidelle/api-client';
import { useEffect, useSyncExternalStore } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { subscribeToFeed } from '../../services/circle/feedSocket';
import { applyFeedEvent, invalidatePosts } from '../../services/circle/postCache';
import { createFeedQuery } from '../../services/circle/postQueries';
import { useSession } from '../auth/useSession';
import { useIsOnline } from '../useIsOnline';

export type PostListQuery = ReturnType<typeof useFeed>;

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

/** Loads the posts of `group` and keeps them, and any thread opened from them, live. */
export function useFeed(group: GroupSlug) {
  const runtime = useRuntime();
  const { token } = useSession();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const query = useInfiniteQuery(createFeedQuery(runtime.api, group));
  const shouldSubscribe = query.data !== undefined && isOnline && isForeground;

  useEffect(() => {
    if (!shouldSubscribe || token === null) return;
    // Events are applied in order, so that a removal never precedes its post's insertion.
    let eventQueue = Promise.resolve();
    return subscribeToFeed(runtime.apiUrl, { token, group }, (event) => {
      eventQueue = eventQueue
        .then(() => applyFeedEvent(runtime, event))
        .catch(() => invalidatePosts(runtime.queryClient));
    });
  }, [group, runtime, shouldSubscribe, token]);

  return query;
}
