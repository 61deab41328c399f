import { act, waitFor } from '@testing-library/react-native';
import type { FeedEvent, GroupSlug, NewPost, Post } from '@tidelle/api-client';

import { ApiFailure } from './FakeApi';
import { FakeWebSocket } from './FakeWebSocket';
import { createPremiumApi } from './premium';
import { launchApp, type TestDevice } from './TestDevice';

const FIRST_POST_TIMESTAMP = Date.parse('2026-11-10T10:00:00Z');

/** Serves one group's posts through `api`, for a member who is premium by default. */
export class CircleFixture {
  private posts: Post[] = [];
  private createdCount = 0;

  constructor(
    readonly group: GroupSlug = 'pms_sos',
    readonly api = createPremiumApi(),
  ) {
    FakeWebSocket.installGlobal();
    api.setHandler('GET /circle/membership', () => ({ rulesAccepted: true, suspendedUntil: null }));
    api.setHandler(`GET /groups/${group}/posts`, () => ({
      posts: this.listPosts(null).reverse(),
      nextCursor: null,
    }));
    this.acceptNewPosts();
  }

  acceptNewPosts(): void {
    this.api.setHandler('POST /posts', (request) => {
      const { body, isAnonymous, parentId = null } = request.body as NewPost;
      return this.addPost({
        body,
        parentId,
        isMine: true,
        authorName: isAnonymous ? null : 'Maya',
      });
    });
  }

  addPost(fields: Partial<Post> = {}): Post {
    this.createdCount += 1;
    const id = `post-${this.createdCount}`;
    const post: Post = {
      id,
      group: this.group,
      parentId: null,
      authorName: 'Jo',
      body: `Body ${this.createdCount}`,
      isMine: false,
      isDeleted: false,
      replyCount: 0,
      createdAt: new Date(FIRST_POST_TIMESTAMP + this.createdCount).toISOString(),
      ...fields,
    };
    this.posts.push(post);
    this.api.setHandler(`GET /posts/${id}`, () => {
      const currentPost = this.listPosts(post.parentId).find((other) => other.id === id);
      if (!currentPost) throw new ApiFailure(404, 'post_not_found');
      return currentPost;
    });
    this.api.setHandler(`GET /posts/${id}/replies`, () => ({
      posts: this.listPosts(id),
      nextCursor: null,
    }));
    this.api.setHandler(`DELETE /posts/${id}`, () => this.removePost(post));
    this.api.setHandler(`POST /posts/${id}/block`, () => this.removePost(post));
    this.api.setHandler(`POST /posts/${id}/report`, () => null);
    return post;
  }

  removePost({ id }: Post): void {
    this.posts = this.posts.filter((post) => post.id !== id);
  }

  listSubmissions(): NewPost[] {
    return this.api.listRequests('POST /posts').map(({ body }) => body as NewPost);
  }

  async openFeed(): Promise<TestDevice> {
    const device = await launchApp({ api: this.api });
    await device.openScreen('GroupFeed', { group: this.group });
    return device;
  }

  async emitEvent(type: FeedEvent['type'], post?: Post): Promise<void> {
    const socket = await waitFor(() => FakeWebSocket.getLatest());
    await act(async () => socket.emitEvent({ type, group: this.group, postId: post?.id }));
  }

  private listPosts(parentId: string | null): Post[] {
    return this.posts
      .filter((post) => post.parentId === parentId)
      .map((post) => ({ ...post, replyCount: this.listPosts(post.id).length }));
  }
}
