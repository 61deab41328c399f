// SKELETON
export type AppleAuth = object;

export function createAppleAuth(): AppleAuth {
  return {};
}
