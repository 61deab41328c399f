import { randomUUID } from 'node:crypto';
import {
  createClient,
  pushRecords,
  type Client,
  type SyncEntity,
  type SyncRecord,
} from '@tidelle/api-client';
import {
  addDays,
  DEFAULT_PROFILE,
  DISCLAIMER_VERSION,
  type LocalDate,
  type Profile,
} from '@tidelle/core';

import { API_URL } from './addresses';

/** Mirrors `seed.AccountSpec` of the development server. */
export interface AccountSpec {
  displayName?: string;
  isPremium?: boolean;
  isModerator?: boolean;
  /** 0 creates no records, so the account starts at onboarding. */
  cycleCount?: number;
  /** Today's cycle day. The predicted length is 29, so 33 is 3 days late. */
  cycleDay?: number;
  habitCount?: number;
}

export interface TestAccount {
  email: string;
  token: string;
  client: Client;
}

/** Returns the date `dayOffset` days after today in UTC, the default zone of a device. */
export function getDate(dayOffset: number): LocalDate {
  return addDays(new Date().toISOString().slice(0, 10), dayOffset);
}

export function createEmail(): string {
  return `maya.${randomUUID().slice(0, 8)}@example.com`;
}

export async function createToken(spec: AccountSpec & { email: string }): Promise<string> {
  const response = await fetch(`${API_URL}/dev/sessions`, {
    method: 'POST',
    body: JSON.stringify(spec),
  });
  if (!response.ok)
    throw new Error(`POST /dev/sessions returned ${response.status}: ${await response.text()}`);
  return ((await response.json()) as { token: string }).token;
}

export async function createAccount(spec: AccountSpec = {}): Promise<TestAccount> {
  const email = createEmail();
  const token = await createToken({
    email,
    displayName: 'Maya',
    cycleCount: 7,
    cycleDay: 11,
    ...spec,
  });
  return {
    email,
    token,
    client: createClient({ baseURL: API_URL, auth: token, throwOnError: true }),
  };
}

/** Stores a record on the server, as another device would. */
export async function pushRecord(
  { client }: TestAccount,
  entity: SyncEntity,
  id: string,
  payload: SyncRecord['payload'],
): Promise<void> {
  const { data } = await pushRecords({
    client,
    body: { records: [{ entity, id, payload, updatedAt: Date.now(), mutationId: randomUUID() }] },
  });
  if (data.results[0]?.status !== 'applied')
    throw new Error(`push of ${entity} ${id} returned ${JSON.stringify(data)}`);
}

/** Creates an onboarded account with 5-day periods that start `startOffsets` days after today. */
export async function createAccountWithPeriods(
  startOffsets: number[],
  profile: Partial<Profile> = {},
  spec: AccountSpec = {},
): Promise<TestAccount> {
  const account = await createAccount({ ...spec, cycleCount: 0 });
  await pushRecord(account, 'profile', 'profile', {
    ...DEFAULT_PROFILE,
    disclaimerVersion: DISCLAIMER_VERSION,
    disclaimerAcceptedAt: new Date().toISOString(),
    ...profile,
  });
  for (const offset of startOffsets) {
    const startDate = getDate(offset);
    const endDate = offset + 4 < 0 ? getDate(offset + 4) : null;
    await pushRecord(account, 'cycle', startDate, {
      startDate,
      endDate,
      excluded: false,
      lengthConfirmed: false,
      loggedOn: startDate,
    });
  }
  return account;
}

export async function readEmailCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/email-code?email=${encodeURIComponent(email)}`);
  return ((await response.json()) as { code: string }).code;
}
