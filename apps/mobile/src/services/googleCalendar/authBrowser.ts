import { openAuthSessionAsync } from 'expo-web-browser';

export interface AuthBrowser {
  /** Resolves to the redirect URL that starts with `returnUrl`, or to `null` after a dismissal. */
  openAuthSession(url: string, returnUrl: string): Promise<string | null>;
}

/** Uses the system browser, because Google rejects embedded web views. */
export function createAuthBrowser(): AuthBrowser {
  return {
    async openAuthSession(url, returnUrl) {
      const result = await openAuthSessionAsync(url, returnUrl);
      return result.type === 'success' ? result.url : null;
    },
  };
}
