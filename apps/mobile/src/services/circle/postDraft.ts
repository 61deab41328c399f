import type { GroupSlug, Post } from '@tidelle/api-client';

import type { LocalValue } from '../../database/localValues';

export const MAX_POST_LENGTH = 2000;

/** The destination of a draft: a group or, with `parent`, a thread. */
export interface PostTarget {
  group: GroupSlug;
  parent?: Post;
}

export interface PostDraft {
  body: string;
  isAnonymous: boolean;
  /** Changes with each edit, so only an unchanged draft counts as a retry. */
  idempotencyKey: string;
}

export function createDraftValue({ group, parent }: PostTarget): LocalValue<PostDraft | null> {
  return { key: `postDraft:${parent?.id ?? group}`, defaultValue: null };
}

/** Returns the reason that the server forces anonymity on a post to `target`, if it does. */
export function getAnonymityLock({ group, parent }: PostTarget) {
  if (group === 'venting') return 'venting';
  return parent?.isMine && parent.authorName === null ? 'ownAnonymousPost' : null;
}
