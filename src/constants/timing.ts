export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Socket events can be lost without a disconnect, so visible lists also refetch. */
export const POLL_INTERVAL_MS = 30 * SECOND_MS;
