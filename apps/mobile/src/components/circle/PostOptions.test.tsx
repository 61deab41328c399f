import { screen, waitFor } from '@testing-library/react-native';
import type { Post } from '@tidelle/api-client';

import { CircleFixture } from '../../../test/circle';
import { pressControl } from '../../../test/TestDevice';

async function openOptions(postFields?: Partial<Post>) {
  const fixture = new CircleFixture();
  const post = fixture.addPost(postFields);
  await fixture.openFeed();
  await pressControl('Post options');
  return { api: fixture.api, post };
}

async function submitReport() {
  await pressControl(/Ask a moderator/);
  await pressControl(/Spam or selling/, 'radio');
  await pressControl('Send report');
}

it('sends the chosen report reason', async () => {
  const { api, post } = await openOptions();

  await submitReport();

  await screen.findByText('Thank you. A moderator will take a look.');
  expect(api.listRequests(`POST /posts/${post.id}/report`)).toMatchObject([
    { body: { reason: 'spam' } },
  ]);
});

it('shows a failed report in its form', async () => {
  const { api } = await openOptions();
  api.isReachable = false;

  await submitReport();

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t connect/);
});

it('offers neither report nor block for the user’s own post', async () => {
  await openOptions({ isMine: true });
  await screen.findByText('Delete');

  expect(screen.queryByText(/^(Report|Block)/)).toBeNull();
});

it('deletes the user’s own post after confirmation', async () => {
  const { post } = await openOptions({ isMine: true });

  await pressControl(/only deleted/);
  await pressControl('Delete');

  await waitFor(() => expect(screen.queryByText(post.body)).toBeNull());
});

it('sends no deletion when the confirmation is cancelled', async () => {
  const { api, post } = await openOptions({ isMine: true });

  await pressControl(/only deleted/);
  await pressControl('Cancel');

  expect(api.listRequests(`DELETE /posts/${post.id}`)).toEqual([]);
});

it('removes the posts of a blocked author', async () => {
  const { post } = await openOptions();

  await pressControl(/Block Jo/);
  await pressControl('Block');

  await waitFor(() => expect(screen.queryByText(post.body)).toBeNull());
});

it('explains the scope of a block from an anonymous post', async () => {
  await openOptions({ authorName: null });

  await pressControl(/Block this author/);

  expect(await screen.findByText(/blocking never reveals who they are/)).toBeOnTheScreen();
});
