import { createAccount } from '../support/accounts';
import {
  createMember,
  createUniqueBody,
  getPostCard,
  openGroup,
  submitPost,
  tapPostAction,
} from '../support/circle';
import { expect, test } from '../support/fixtures';
import { purchasePremium } from '../support/premium';

// Each test posts to its own group, so that parallel tests do not move each other's rows.

test('acceptance 7: venting locks anonymity on and the post shows Anonymous', async ({
  openDevice,
}) => {
  const device = await openDevice(await createAccount({ isPremium: true, cycleCount: 1 }));
  const body = createUniqueBody('I need to say this somewhere.');
  await device.tapControl('Circle', 'tab');
  await device.tapControl('I agree to the rules');
  await device.tapControl(/^Venting/);
  await device.tapControl('Write a post');

  await expect(device.getControl('Post anonymously', 'switch')).toBeChecked();
  await expect(device.getControl('Post anonymously', 'switch')).toBeDisabled();
  await device.fillField('Your post', body);
  await device.tapControl('Post');

  await expect(getPostCard(device, body)).toContainText('Anonymous');
  await expect(getPostCard(device, body)).not.toContainText('Maya');
});

test('acceptance 8: three reports move a post from the feed to the moderator queue', async ({
  openDevice,
}) => {
  const body = createUniqueBody('Buy my supplements.');
  await submitPost(await createMember(), { group: 'motherhood', body });
  const moderator = await openDevice(await createMember({ isModerator: true }));
  await openGroup(moderator, 'Motherhood');
  await moderator.expectText(body);

  for (const reason of ['Spam or selling', 'Spam or selling', 'Harmful health advice']) {
    const reporter = await openDevice(await createMember({ isPremium: false }));
    await openGroup(reporter, 'Motherhood');
    await tapPostAction(reporter, body, 'Report');
    await reporter.tapControl(reason, 'radio');
    await reporter.tapControl('Send report');
    await expect(reporter.getControl('Send report')).toBeHidden();
  }

  await expect(moderator.getText(body)).toBeHidden();
  await moderator.tapControl('Back');
  await moderator.tapControl(/^Moderation/);
  await expect(getPostCard(moderator, body)).toContainText('3 reports');
});

test('a live post waits behind the pill without moving the feed', async ({ openDevice }) => {
  const author = await createMember();
  const [oldBody, newBody] = [createUniqueBody('Earlier'), createUniqueBody('Later')];
  await submitPost(author, { group: 'ttc', body: oldBody });
  const device = await openDevice(await createMember({ isPremium: false }));
  await openGroup(device, 'Trying to conceive');
  const initialBox = await device.getText(oldBody).boundingBox();

  await submitPost(author, { group: 'ttc', body: newBody });

  await device.expectText('1 new post');
  expect((await device.getText(oldBody).boundingBox())?.y).toBe(initialBox?.y);
  await device.tapControl('1 new post');
  await expect(device.getText(newBody)).toBeInViewport();
});

test('a reply reaches the open thread on another device', async ({ openDevice }) => {
  const author = await createMember();
  const body = createUniqueBody('Is anyone awake?');
  await submitPost(author, { group: 'mental_health', body });
  const authorDevice = await openDevice(author);
  await openGroup(authorDevice, 'Mental health');
  await authorDevice.tapControl(body, 'link');
  const replierDevice = await openDevice(await createMember({ displayName: 'Ines' }));
  await openGroup(replierDevice, 'Mental health');

  await tapPostAction(replierDevice, body, 'Reply');
  await replierDevice.fillField('Your reply', 'Right here with you.');
  await replierDevice.tapControl('Send reply');

  await expect(getPostCard(authorDevice, 'Right here with you.')).toContainText('Ines');
});

test('a draft survives the Paywall and is posted after the purchase', async ({ openDevice }) => {
  const device = await openDevice(await createMember({ isPremium: false }));
  const body = createUniqueBody('My first post.');
  await openGroup(device, 'PMS SOS');
  await device.tapControl('Write a post');
  await device.fillField('Your post', body);

  await device.tapControl('Continue with Premium');
  await purchasePremium(device);
  await device.tapControl('Post');

  await expect(getPostCard(device, body)).toBeVisible();
});

test('markup, emoji and right-to-left text display as typed', async ({ openDevice }) => {
  const device = await openDevice(await createMember());
  const body = createUniqueBody('مرحبا שלום <b>bold</b> &amp; **stars** {{name}} 👩‍👩‍👧');
  await openGroup(device, 'Relationships');

  await device.tapControl('Write a post');
  await device.fillField('Your post', body);
  await device.tapControl('Post');

  await expect(getPostCard(device, body)).toBeInViewport();
});
