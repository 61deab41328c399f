import { signInWithApple, type Client, type Session } from '@tidelle/api-client';
import { sanitizeText } from '@tidelle/core';

import type { LocalDatabase } from '../../database/LocalDatabase';
import { readLocalValue, writeLocalValue, type LocalValue } from '../../database/localValues';
import type { AppleAuthorization } from './appleAuth';

/** Apple provides the name only once, so it is stored until the server has received it. */
export async function createAppleSession(
  api: Client,
  database: LocalDatabase,
  { appleUserId, givenName, identityToken, authorizationCode }: AppleAuthorization,
): Promise<Session> {
  const unsentName: LocalValue<string | null> = {
    key: `unsentAppleName:${appleUserId}`,
    defaultValue: null,
  };
  const name = await database.write(async (queries) => {
    if (givenName) await writeLocalValue(queries, unsentName, sanitizeText(givenName));
    return readLocalValue(queries, unsentName);
  });
  const { data: session } = await signInWithApple({
    client: api,
    body: { identityToken, authorizationCode, givenName: name ?? undefined },
  });
  await database.write((queries) => writeLocalValue(queries, unsentName, null));
  return session;
}
