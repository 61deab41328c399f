import type { Share, ShareCreation } from '@tidelle/api-client';

import type { FakeApi } from './FakeApi';

export const SHARE_URL = 'https://tidelle.example/v/V1StGXR8aZ5jdHi6BcmyT';

function buildShare(label: string): Share {
  return { id: `share-${label}`, label, createdAt: '2026-11-02T12:00:00Z' };
}

/** Serves one share for each of `labels`, and accepts new ones and snapshots. */
export function addShareHandlers(
  api: FakeApi,
  labels: string[],
  revokesAt: string | null = null,
): FakeApi {
  const shares = new Set(labels.map(buildShare));
  api.setHandler('GET /shares', () => ({ shares: [...shares], revokesAt }));
  api.setHandler('PUT /share-snapshot', () => undefined);
  api.setHandler('POST /shares', ({ body }) => {
    const share = buildShare((body as ShareCreation).label);
    shares.add(share);
    return { share, url: SHARE_URL };
  });
  for (const share of shares)
    api.setHandler(`DELETE /shares/${share.id}`, () => shares.delete(share));
  return api;
}
