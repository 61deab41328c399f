import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { findCachedPost } from '../../services/circle/postCache';
import { createPostQuery, createRepliesQuery } from '../../services/circle/postQueries';

export function useThread(postId: string) {
  const { api, queryClient } = useRuntime();
  const postQuery = useQuery({
    ...createPostQuery(api, postId),
    initialData: () => findCachedPost(queryClient, postId),
  });
  const repliesQuery = useInfiniteQuery(createRepliesQuery(api, postId));
  return { postQuery, repliesQuery };
}
