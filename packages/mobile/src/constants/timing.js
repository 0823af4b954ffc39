export const REQUEST_TIMEOUT_MS = 15_000;
export const LONG_RUNNING_TIMEOUT_MS = 120_000;
export const POLL_INTERVAL_MS = 10_000;
export const RECONNECT_INTERVAL_MS = 3_000;
export const LOCK_AFTER_BACKGROUND_MS = 5 * 60_000;
/** A token lasts 15 minutes. */
export const TOKEN_RENEWAL_AGE_MS = 2 * 60_000;
