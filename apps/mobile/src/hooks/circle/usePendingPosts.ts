import type { Post } from '@tidelle/api-client';
import { useState } from 'react';

function getNewestTimestamp(posts: readonly Post[]): number {
  return Math.max(0, ...posts.map(({ createdAt }) => Date.parse(createdAt)));
}

/** Withholds the `posts` that arrive after the first render until `revealPosts` receives them. */
export function usePendingPosts(posts: readonly Post[]) {
  const [revealedTimestamp, setRevealedTimestamp] = useState(() => getNewestTimestamp(posts));
  const visiblePosts = posts.filter(({ createdAt }) => Date.parse(createdAt) <= revealedTimestamp);

  function revealPosts(newPosts: readonly Post[]) {
    setRevealedTimestamp((timestamp) => Math.max(timestamp, getNewestTimestamp(newPosts)));
  }

  return {
    visiblePosts,
    pendingCount: posts.length - visiblePosts.length,
    revealedTimestamp,
    revealPosts,
  };
}
