// SKELETON
export type LinkSharer = object;

export function createLinkSharer(): LinkSharer {
  return {};
}
