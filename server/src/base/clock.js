export const systemClock = { now: () => Date.now() };

/** The time as the database stores it, optionally some milliseconds ahead. */
export const isoTime = (clock, aheadMs = 0) => new Date(clock.now() + aheadMs).toISOString();
