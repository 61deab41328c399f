import { screen } from '@testing-library/react-native';
import type { ReportedPost } from '@tidelle/api-client';

import { launchApp, pressControl } from '../../../test/TestDevice';

const ACTION_ROUTE = 'POST /moderation/posts/post-1/actions';
const REPORTED_POST: ReportedPost = {
  id: 'post-1',
  group: 'ttc',
  body: 'Buy my tea',
  isReply: false,
  isHidden: true,
  reasons: ['misinformation', 'spam', 'spam'],
  createdAt: '2026-11-10T10:00:00Z',
};

async function openConsole({ isRemoved = false } = {}) {
  const device = await launchApp();
  const { api } = device;
  api.setHandler(ACTION_ROUTE, () => null);
  api.setHandler('GET /moderation/posts', ({ query }) => {
    const isListed =
      query.get('removed') === String(isRemoved) && api.listRequests(ACTION_ROUTE).length === 0;
    return { posts: isListed ? [REPORTED_POST] : [] };
  });
  await device.openScreen('Moderation');
  return api;
}

it('lists the text, group, report count and reasons', async () => {
  await openConsole();

  for (const text of ['Buy my tea', 'Trying to conceive', '3 reports', 'Spam or selling · 2'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

it.each([
  ['restore', ['Restore']],
  ['hide', ['Keep hidden']],
  ['suspend', ['Suspend author', 'Suspend for 30 days']],
])('removes the post from the queue with action %s', async (action, buttonLabels) => {
  const api = await openConsole();

  for (const label of buttonLabels) await pressControl(label);

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(api.listRequests(ACTION_ROUTE)).toMatchObject([{ body: { action } }]);
});

it('offers to restore a post that a moderator hid', async () => {
  await openConsole({ isRemoved: true });

  await pressControl('Hidden by staff', 'radio');

  expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

it('shows the denied state when the server rejects the role', async () => {
  const device = await launchApp();
  device.api.setFailure('GET /moderation/posts', 403, 'moderator_required');

  await device.openScreen('Moderation');

  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
});
