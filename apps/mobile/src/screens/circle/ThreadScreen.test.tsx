import { screen, waitFor } from '@testing-library/react-native';
import type { Post } from '@tidelle/api-client';

import { CircleFixture } from '../../../test/circle';
import { fillField, pressControl } from '../../../test/TestDevice';

async function openThread(postFields?: Partial<Post>) {
  const fixture = new CircleFixture();
  const post = fixture.addPost(postFields);
  const reply = fixture.addPost({ parentId: post.id });
  await fixture.openFeed();
  await pressControl('1 reply');
  await screen.findByText(reply.body);
  return { fixture, post, reply };
}

it('appends a sent reply', async () => {
  await openThread();
  await pressControl('Write a reply');
  await fillField('Your reply', 'Same here');

  await pressControl('Send reply');

  expect(await screen.findByText('Same here')).toBeOnTheScreen();
});

it('locks anonymity under the user’s own anonymous post', async () => {
  await openThread({ isMine: true, authorName: null });

  await pressControl('Write a reply');

  expect(await screen.findByText(/Stays on under your own anonymous post/)).toBeOnTheScreen();
  expect(screen.getByText('You’ll appear as Anonymous')).toBeOnTheScreen();
});

it('shows a placeholder without a reply button for a deleted post', async () => {
  await openThread({ isDeleted: true, authorName: null, body: '' });

  expect(screen.getByText('This post was deleted by its author.')).toBeOnTheScreen();
  expect(screen.queryByText('Write a reply')).toBeNull();
});

it('shows the removed state when the open post is hidden', async () => {
  const { fixture, post } = await openThread();
  fixture.removePost(post);

  await fixture.emitEvent('post.hidden', post);

  expect(await screen.findByText('This post is no longer here')).toBeOnTheScreen();
});

it('removes a reply that is hidden live', async () => {
  const { fixture, reply } = await openThread();
  fixture.removePost(reply);

  await fixture.emitEvent('post.hidden', reply);

  await waitFor(() => expect(screen.queryByText(reply.body)).toBeNull());
});
