import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';
import { acceptCircleRules, createPost, type NewPost, type Post } from '@tidelle/api-client';

import { createAccount, type AccountSpec, type TestAccount } from './accounts';
import type { Device } from './Device';

/** Creates an account that has accepted the community rules. It is premium by default. */
export async function createMember(spec: AccountSpec = {}): Promise<TestAccount> {
  const account = await createAccount({ isPremium: true, cycleCount: 1, ...spec });
  await acceptCircleRules({ client: account.client });
  return account;
}

export async function submitPost(
  { client }: TestAccount,
  post: Pick<NewPost, 'group' | 'body'> & Partial<NewPost>,
): Promise<Post> {
  const body = { isAnonymous: false, idempotencyKey: randomUUID(), ...post };
  return (await createPost({ client, body })).data;
}

/** Tests share the six groups, so each one identifies its posts by their text. */
export function createUniqueBody(text: string): string {
  return `${text} ${randomUUID().slice(0, 8)}`;
}

export async function openGroup(device: Device, groupName: string): Promise<void> {
  await device.tapControl('Circle', 'tab');
  await device.tapControl(new RegExp(`^${groupName}`));
  await device.getControl('Write a post').waitFor();
}

export function getPostCard(device: Device, body: string): Locator {
  return device.page
    .getByTestId('post-card')
    .and(device.page.locator(':visible:not([aria-hidden=true] *)'))
    .filter({ hasText: body });
}

export async function tapPostAction(device: Device, body: string, name: string): Promise<void> {
  await getPostCard(device, body).getByRole('button', { name, exact: true }).click();
}
