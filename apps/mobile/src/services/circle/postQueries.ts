import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query';
import {
  getPost,
  listGroupPosts,
  listReplies,
  type Client,
  type GroupSlug,
  type Post,
  type PostPage,
} from '@tidelle/api-client';

import { getApiError } from '../api/apiError';

export const POSTS_KEY = ['circle', 'posts'];
export const POST_LISTS_KEY = [...POSTS_KEY, 'list'];

// Posts can be deleted at any time, so none is cached after its screen closes.
const PAGING_OPTIONS = {
  gcTime: 0,
  initialPageParam: undefined as number | undefined,
  getNextPageParam: (page: PostPage) => page.nextCursor,
  select: flattenPages,
};

export function flattenPages({ pages }: InfiniteData<PostPage>): Post[] {
  return pages.flatMap((page) => page.posts);
}

/** Resolves to `null` for a post that is deleted, hidden or blocked. */
export async function fetchPost(api: Client, postId: string): Promise<Post | null> {
  try {
    return (await getPost({ client: api, path: { id: postId } })).data;
  } catch (error) {
    if (getApiError(error).code === 'post_not_found') return null;
    throw error;
  }
}

export function createFeedQuery(api: Client, group: GroupSlug) {
  return infiniteQueryOptions({
    queryKey: [...POST_LISTS_KEY, 'feed', group],
    queryFn: async ({ pageParam: cursor }) =>
      (await listGroupPosts({ client: api, path: { slug: group }, query: { cursor } })).data,
    ...PAGING_OPTIONS,
  });
}

export function createRepliesQuery(api: Client, postId: string) {
  return infiniteQueryOptions({
    queryKey: [...POST_LISTS_KEY, 'replies', postId],
    queryFn: async ({ pageParam: cursor }) =>
      (await listReplies({ client: api, path: { id: postId }, query: { cursor } })).data,
    ...PAGING_OPTIONS,
  });
}

export function createPostQuery(api: Client, postId: string) {
  return queryOptions({
    queryKey: [...POSTS_KEY, 'detail', postId],
    queryFn: () => fetchPost(api, postId),
    gcTime: 0,
  });
}
