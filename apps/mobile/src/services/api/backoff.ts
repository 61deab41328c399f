const BASE_DELAY_MS = 2_000;
const MAX_DELAY_MS = 120_000;

/** Returns an exponential delay with jitter for the 1-based `failureCount`. */
export function calculateBackoffDelay(failureCount: number): number {
  const maxDelay = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return maxDelay * (0.5 + Math.random() / 2);
}
