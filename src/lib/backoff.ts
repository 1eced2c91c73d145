const INITIAL_DELAY_MS = 500;
const DEFAULT_MAX_DELAY_MS = 5000;

/** Returns an exponential delay, jittered over its upper half, that never exceeds `maxDelayMs`. */
export const getBackoffDelayMs = (
  retryCount: number,
  maxDelayMs = DEFAULT_MAX_DELAY_MS
): number => {
  const upperBoundMs = Math.min(maxDelayMs, INITIAL_DELAY_MS * 2 ** retryCount);
  return (upperBoundMs * (1 + Math.random())) / 2;
};
