const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff, in milliseconds, after `failureCount` failures in a row. */
const getRetryDelay = failureCount =>
  Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);

export default getRetryDelay;
