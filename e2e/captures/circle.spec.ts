import { deletePost, moderatePost } from '@tidelle/api-client';

import { createAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { createMember, openGroup, submitPost, tapPostAction } from '../support/circle';
import { SMALL_PHONE, test } from '../support/fixtures';

test('circle groups, feed and thread', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ isPremium: true, cycleCount: 1 }));
  await device.tapControl('Circle', 'tab');
  await device.captureScreen('circle-rules');
  await device.tapControl('I agree to the rules');
  await device.captureScreen('circle-groups');
  await openGroup(device, 'PMS SOS');
  await submitPost(await createMember({ displayName: 'Ines' }), {
    group: 'pms_sos',
    body: 'Hot water bottle, old film, early night. That’s the plan.',
  });
  await device.expectText('1 new post');
  await device.captureScreen('feed-new-posts');
  await tapPostAction(device, 'A short walk', 'Post options');
  await device.captureScreen('feed-post-options');
  await device.tapControl(/^Report/);
  await device.tapControl('Spam or selling', 'radio');
  await device.captureScreen('feed-report');
  await device.tapControl('Close');
  await tapPostAction(device, 'A short walk', 'Post options');
  await device.tapControl(/^Block Jo/);
  await device.captureScreen('feed-block');
  await device.tapControl('Block');
  await device.tapControl('3 replies');
  await device.tapControl('Write a reply');
  await device.captureScreen('composer-reply');
  await device.fillField('Your reply', 'For me it was a very small pair of socks.');
  await device.tapControl('Send reply');
  await device.getControl('Send reply').waitFor({ state: 'hidden' });
  await device.captureScreen('thread-default');
  await device.openScreen('CircleSafety');
  await device.captureScreen('circle-safety-default');
  await device.tapControl('Blocked people');
  await device.captureScreen('blocked-people-default');
  await device.tapControl('Unblock');
  await device.captureScreen('blocked-people-empty');
});

test('circle offline, loading, empty and error states', async ({ openDevice }) => {
  const device = await openDevice(await createMember({ isPremium: false }));
  const { page } = device;
  await page.route(`${API_URL}/groups/ttc/posts`, () => undefined);
  await page.route(`${API_URL}/groups/motherhood/posts`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal' } }),
  );
  await page.route(`${API_URL}/groups/venting/posts`, (route) =>
    route.fulfill({ json: { posts: [], nextCursor: null } }),
  );
  await openGroup(device, 'Venting');
  await device.captureScreen('feed-empty');
  await device.tapControl('Write a post');
  await device.captureScreen('composer-venting-free');
  await device.tapControl('Close');
  await device.tapControl('Back');
  await device.tapControl(/^Trying to conceive/);
  await device.captureScreen('feed-loading');
  await device.tapControl('Back');
  await device.tapControl(/^Motherhood/);
  await device.captureScreen('feed-error');
  await device.tapControl('Back');
  await device.setOffline(true);
  await device.expectText('The Circle needs a connection');
  await device.captureScreen('circle-offline');
  await device.tapControl(/^Need help right now/);
  await device.captureScreen('crisis-help-offline');
});

test('moderation, removal and suspension', async ({ openDevice }) => {
  const account = await createMember({ isModerator: true });
  const post = await submitPost(account, { group: 'motherhood', body: 'Any tips for teething?' });
  const device = await openDevice(account);
  await openGroup(device, 'Motherhood');
  await device.tapControl(post.body, 'link');
  await device.captureScreen('thread-no-replies');
  await moderatePost({ client: account.client, path: post, body: { action: 'suspend' } });
  await device.expectText('This post is no longer here');
  await device.captureScreen('thread-removed');
  await device.tapControl('Back to Motherhood');
  await device.tapControl('Write a post');
  await device.captureScreen('composer-suspended');
  await device.tapControl('Close');
  await device.tapControl('Back');
  await device.captureScreen('circle-suspended');
  await device.tapControl(/^Moderation/);
  await device.captureScreen('moderation-queue');
  await device.tapControl('Back');
  await device.page.route(`${API_URL}/moderation/posts*`, (route) =>
    route.fulfill({ json: { posts: [] } }),
  );
  await device.tapControl(/^Moderation/);
  await device.captureScreen('moderation-empty');
});

test('first named post', async ({ openDevice }) => {
  const device = await openDevice(await createMember({ displayName: '' }));
  await openGroup(device, 'Mental health');
  await device.tapControl('Write a post');
  await device.captureScreen('composer-unnamed');
  await device.tapControl('Choose a name');
  await device.captureScreen('composer-choose-name');
  await device.tapControl('Close');
  await device.openScreen('Moderation');
  await device.captureScreen('moderation-denied');
});

test('circle on a small phone', async ({ openDevice }) => {
  const account = await createMember({
    isModerator: true,
    displayName: 'Maximiliane Featherstonehaugh',
  });
  const group = 'relationships';
  const post = await submitPost(account, { group, body: 'Deleted later.' });
  for (let index = 0; index < 8; index += 1)
    await submitPost(account, { group, parentId: post.id, body: 'أنا هنا من أجلك 💜' });
  await deletePost({ client: account.client, path: post });
  await submitPost(account, { group, body: 'It has been a very long week. '.repeat(60) });
  const device = await openDevice(account, SMALL_PHONE);
  await device.tapControl('Circle', 'tab');
  await device.captureScreen('circle-small');
  await device.tapControl(/^Relationships/);
  await device.captureScreen('feed-small');
  await device.tapControl('Write a post');
  await device.fillField('Your post', 'One more thing.');
  await device.tapControl('Post');
  await device.captureScreen('composer-rate-limited-small');
  await device.tapControl('Close');
  await device.tapControl('8 replies');
  await device.captureScreen('thread-deleted-small');
  await device.openScreen('Moderation');
  await device.captureScreen('moderation-small');
  await device.openScreen('CrisisHelp');
  await device.captureScreen('crisis-help-small');
});
