import { act, fireEvent, screen } from '@testing-library/react-native';

import { CircleFixture } from '../../../test/circle';
import { FakeApi, TEST_ACCOUNT } from '../../../test/FakeApi';
import { fillField, pressControl } from '../../../test/TestDevice';

const DRAFT_BODY = 'A hard day';

async function writeDraft(fixture: CircleFixture, body = DRAFT_BODY) {
  const device = await fixture.openFeed();
  await pressControl('Write a post');
  await fillField('Your post', body);
  return device;
}

async function submitFailingDraft(status: number, code: string, retryAfterSeconds?: number) {
  const fixture = new CircleFixture();
  fixture.api.setFailure('POST /posts', status, code, retryAfterSeconds);
  await writeDraft(fixture);
  await pressControl('Post');
  await screen.findByRole('alert');
  return fixture;
}

async function submitDraft() {
  await pressControl('Post');
  await screen.findByText('You');
}

async function chooseNameWhileWriting(displayName: string) {
  const fixture = new CircleFixture();
  const unnamedAccount = { ...TEST_ACCOUNT, displayName: null };
  fixture.api.setHandler('GET /account', () => unnamedAccount);
  fixture.api.setHandler('PATCH /account', () => ({ ...TEST_ACCOUNT, displayName }));
  const device = await writeDraft(fixture);
  await act(() => device.runtime.session.cacheAccount(unnamedAccount));

  await pressControl('Choose a name');
  await fillField('Display name', displayName);
  await pressControl(/^Save/);
}

it('shows the user’s own post without the pill', async () => {
  await writeDraft(new CircleFixture());

  await submitDraft();

  expect(screen.getByText(DRAFT_BODY)).toBeOnTheScreen();
  expect(screen.queryByText('1 new post')).toBeNull();
});

it('previews the display name by default', async () => {
  await writeDraft(new CircleFixture());

  expect(screen.getByText('You’ll appear as Maya')).toBeOnTheScreen();
});

it('previews Anonymous with the anonymous toggle on', async () => {
  await writeDraft(new CircleFixture());

  await fireEvent(screen.getByLabelText('Post anonymously'), 'valueChange', true);

  expect(screen.getByText('You’ll appear as Anonymous')).toBeOnTheScreen();
});

it('submits anonymously in venting', async () => {
  const fixture = new CircleFixture('venting');
  await writeDraft(fixture);

  await submitDraft();

  expect(fixture.listSubmissions()).toMatchObject([{ group: 'venting', isAnonymous: true }]);
});

it.each([
  ['whitespace', '  \n', 'Write a few words first.'],
  ['2,001 characters', 'a'.repeat(2001), 'Please shorten this to 2000 characters.'],
])('rejects a body of %s', async (_description, body, expectedMessage) => {
  const fixture = new CircleFixture();
  await writeDraft(fixture, body);

  await pressControl('Post');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(fixture.listSubmissions()).toEqual([]);
});

it('accepts 2,000 emoji', async () => {
  const fixture = new CircleFixture();
  await writeDraft(fixture, '🌊'.repeat(2000));

  await submitDraft();

  expect(fixture.listSubmissions()).toHaveLength(1);
});

it('retries a failed post with the same body and idempotency key', async () => {
  const fixture = await submitFailingDraft(500, 'internal');
  fixture.acceptNewPosts();

  await submitDraft();

  const [firstSubmission, secondSubmission] = fixture.listSubmissions();
  expect(secondSubmission).toEqual(firstSubmission);
});

it('uses a new idempotency key after an edit', async () => {
  const fixture = await submitFailingDraft(500, 'internal');
  fixture.acceptNewPosts();
  await fillField('Your post', 'Edited');

  await submitDraft();

  const [firstSubmission, secondSubmission] = fixture.listSubmissions();
  expect(secondSubmission?.idempotencyKey).not.toBe(firstSubmission?.idempotencyKey);
});

it('shows the retry delay after status 429', async () => {
  await submitFailingDraft(429, 'rate_limited', 2400);

  expect(screen.getByText(/You can post again in 40 minutes/)).toBeOnTheScreen();
});

it('disables posting after status 429', async () => {
  await submitFailingDraft(429, 'rate_limited', 2400);

  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

it('explains a blocked term', async () => {
  await submitFailingDraft(400, 'post_blocked_term');

  expect(screen.getByText(/isn’t allowed in the Circle/)).toBeOnTheScreen();
});

it('explains a suspension that began after the composer opened', async () => {
  const fixture = new CircleFixture();
  await writeDraft(fixture);
  fixture.api.setFailure('POST /posts', 403, 'circle_suspended');
  fixture.api.setHandler('GET /circle/membership', () => ({
    rulesAccepted: true,
    suspendedUntil: '2026-12-10T12:00:00Z',
  }));

  await pressControl('Post');

  expect(await screen.findByText('Posting is paused')).toBeOnTheScreen();
});

it('restores the draft after a restart', async () => {
  const device = await writeDraft(new CircleFixture());

  await device.restart();
  await device.openScreen('GroupFeed', { group: 'pms_sos' });
  await pressControl('Write a post');

  expect(await screen.findByDisplayValue(DRAFT_BODY)).toBeOnTheScreen();
});

it('discards the stored draft after posting', async () => {
  const device = await writeDraft(new CircleFixture());
  await submitDraft();

  await device.restart();
  await device.openScreen('GroupFeed', { group: 'pms_sos' });
  await pressControl('Write a post');

  expect(await screen.findByLabelText('Your post')).toHaveDisplayValue('');
});

it('offers Premium to a free member instead of posting', async () => {
  await writeDraft(new CircleFixture('pms_sos', new FakeApi()));

  expect(screen.getByRole('button', { name: 'Continue with Premium' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Post' })).toBeNull();
});

it('offers Premium when the server reports that the subscription ended', async () => {
  const fixture = new CircleFixture();
  await writeDraft(fixture);
  await screen.findByRole('button', { name: 'Post' });
  fixture.api.setFailure('POST /posts', 403, 'premium_required');
  fixture.api.setHandler('GET /subscription', () => ({ status: 'free' }));

  await pressControl('Post');

  expect(await screen.findByText('Continue with Premium')).toBeOnTheScreen();
});

it('asks for a name before the first named post', async () => {
  await chooseNameWhileWriting('Ines');

  expect(await screen.findByText('You’ll appear as Ines')).toBeOnTheScreen();
});

it('keeps the draft while a name is chosen', async () => {
  await chooseNameWhileWriting('Ines');

  expect(await screen.findByDisplayValue(DRAFT_BODY)).toBeOnTheScreen();
});
