import { screen, waitFor } from '@testing-library/react-native';

import { CircleFixture } from '../../../test/circle';
import { ApiFailure } from '../../../test/FakeApi';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { pressControl } from '../../../test/TestDevice';

const FEED_ROUTE = 'GET /groups/pms_sos/posts';

async function openFeedWithPost() {
  const fixture = new CircleFixture();
  const post = fixture.addPost();
  const device = await fixture.openFeed();
  await screen.findByText(post.body);
  return { fixture, post, device };
}

async function receiveTwoLivePosts() {
  const { fixture } = await openFeedWithPost();
  await fixture.emitEvent('post.created', fixture.addPost());
  await fixture.emitEvent('post.created', fixture.addPost({ body: 'Live post' }));
  await screen.findByText('2 new posts');
}

it('shows an empty state for a group without posts', async () => {
  await new CircleFixture().openFeed();

  expect(await screen.findByText('It’s quiet in here')).toBeOnTheScreen();
});

it('shows an error and not an empty feed when loading fails', async () => {
  const fixture = new CircleFixture();
  fixture.api.setFailure(FEED_ROUTE, 500, 'internal');

  await fixture.openFeed();

  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
});

it('marks the end of the feed', async () => {
  await openFeedWithPost();

  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
});

it('retries a failed next page', async () => {
  const fixture = new CircleFixture();
  const [olderPost, newerPost] = [fixture.addPost(), fixture.addPost()];
  let isFailing = true;
  fixture.api.setHandler(FEED_ROUTE, ({ query }) => {
    if (query.get('cursor') !== '7') return { posts: [newerPost], nextCursor: 7 };
    if (isFailing) throw new ApiFailure(500, 'internal');
    return { posts: [olderPost], nextCursor: null };
  });
  await fixture.openFeed();
  await screen.findByText('The rest didn’t load.');
  isFailing = false;

  await pressControl('Try again');

  expect(await screen.findByText(olderPost.body)).toBeOnTheScreen();
});

it('withholds live posts while the pill is shown', async () => {
  await receiveTwoLivePosts();

  expect(screen.queryByText('Live post')).toBeNull();
});

it('reveals live posts when the pill is pressed', async () => {
  await receiveTwoLivePosts();

  await pressControl('2 new posts');

  expect(await screen.findByText('Live post')).toBeOnTheScreen();
});

it('does not count a live post that the server withholds from this reader', async () => {
  const { fixture } = await openFeedWithPost();
  const blockedPost = fixture.addPost();
  fixture.removePost(blockedPost);

  await fixture.emitEvent('post.created', blockedPost);
  await fixture.emitEvent('post.created', fixture.addPost());

  expect(await screen.findByText('1 new post')).toBeOnTheScreen();
});

it('updates the reply count for a live reply', async () => {
  const { fixture, post } = await openFeedWithPost();

  await fixture.emitEvent('post.created', fixture.addPost({ parentId: post.id }));

  expect(await screen.findByText('1 reply')).toBeOnTheScreen();
});

it('removes a post that is hidden live', async () => {
  const { fixture, post } = await openFeedWithPost();
  fixture.removePost(post);

  await fixture.emitEvent('post.hidden', post);

  await waitFor(() => expect(screen.queryByText(post.body)).toBeNull());
});

it('fetches missed posts when the socket connects', async () => {
  const { fixture } = await openFeedWithPost();
  fixture.addPost();

  await fixture.emitEvent('subscribed');

  expect(await screen.findByText('1 new post')).toBeOnTheScreen();
});

it('keeps loaded posts readable offline', async () => {
  const { device, post } = await openFeedWithPost();

  await device.setOnline(false);

  expect(screen.getByText(post.body)).toBeOnTheScreen();
});

it('reconnects without a delay when the device is back online', async () => {
  const { device } = await openFeedWithPost();

  await device.setOnline(false);
  await device.setOnline(true);

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});
