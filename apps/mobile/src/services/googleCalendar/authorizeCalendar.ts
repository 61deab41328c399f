import { connectCalendar, startCalendarAuthorization, type Client } from '@tidelle/api-client';

import type { AuthBrowser } from './authBrowser';

/** Runs the OAuth flow. The app only relays the authorization code and never holds a Google token. */
export async function authorizeCalendar(
  api: Client,
  authBrowser: AuthBrowser,
): Promise<'connected' | 'denied' | 'dismissed'> {
  const { data: authorization } = await startCalendarAuthorization({ client: api });
  const resultUrl = await authBrowser.openAuthSession(authorization.url, authorization.returnUrl);
  if (resultUrl === null) return 'dismissed';

  const { searchParams } = new URL(resultUrl);
  const state = searchParams.get('state');
  const code = searchParams.get('code');
  const errorCode = searchParams.get('error');
  if (errorCode === 'access_denied') return 'denied';
  if (!state || !code) throw new Error(`authorization returned error ${String(errorCode)}`);

  await connectCalendar({ client: api, body: { state, code } });
  return 'connected';
}
