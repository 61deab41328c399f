// SKELETON
export type AuthBrowser = object;

export function createAuthBrowser(): AuthBrowser {
  return {};
}
