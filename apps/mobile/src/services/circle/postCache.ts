import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Client, FeedEvent, GroupSlug, Post, PostPage } from '@tidelle/api-client';

import {
  createFeedQuery,
  createPostQuery,
  createRepliesQuery,
  fetchPost,
  flattenPages,
  POST_LISTS_KEY,
  POSTS_KEY,
} from './postQueries';

interface CacheContext {
  api: Client;
  queryClient: QueryClient;
}

export function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<InfiniteData<PostPage>>({ queryKey: POST_LISTS_KEY })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(({ id }) => id === postId);
}

/** Refetches the open feed and thread. */
export function invalidatePosts(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: POSTS_KEY });
}

async function updateFeed(
  { api, queryClient }: CacheContext,
  group: GroupSlug,
  updatePosts: (posts: Post[], pageIndex: number) => Post[],
): Promise<void> {
  const { queryKey } = createFeedQuery(api, group);
  queryClient.setQueryData(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          posts: updatePosts(page.posts, index),
        })),
      },
  );
  // The response to an earlier request would overwrite this update.
  await queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
}

async function refreshThread(context: CacheContext, group: GroupSlug, postId: string) {
  const { api, queryClient } = context;
  if (!findCachedPost(queryClient, postId)) return;
  const currentPost = await fetchPost(api, postId);
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: createPostQuery(api, postId).queryKey }),
    queryClient.invalidateQueries({ queryKey: createRepliesQuery(api, postId).queryKey }),
    updateFeed(context, group, (posts) =>
      posts.flatMap((post) => (post.id === postId ? (currentPost ?? []) : post)),
    ),
  ]);
}

async function insertPost(context: CacheContext, group: GroupSlug, postId: string) {
  const post = await fetchPost(context.api, postId);
  if (!post || findCachedPost(context.queryClient, postId)) return;
  await (post.parentId
    ? refreshThread(context, group, post.parentId)
    : updateFeed(context, group, (posts, pageIndex) =>
        pageIndex === 0 ? [post, ...posts] : posts,
      ));
}

/** Fetches only the post that `event` names, so the server applies this reader's blocks to it. */
export async function applyFeedEvent(context: CacheContext, event: FeedEvent): Promise<void> {
  const { type, group, postId } = event;
  if (type === 'subscribed' || !postId) return invalidatePosts(context.queryClient);
  if (type === 'post.created') return insertPost(context, group, postId);
  const threadId = findCachedPost(context.queryClient, postId)?.parentId ?? postId;
  return refreshThread(context, group, threadId);
}
