import { listOwnPosts, listShares, type Client } from '@tidelle/api-client';

/** Fetches the parts of an export that are not stored on the device. */
export async function fetchServerContent(client: Client) {
  const [postResponse, shareResponse] = await Promise.all([
    listOwnPosts({ client }),
    listShares({ client }),
  ]);
  return { posts: postResponse.data.posts, shares: shareResponse.data.shares };
}
