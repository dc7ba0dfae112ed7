export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Brasília time, as the authority writes it. */
export const stamp = ms => `${new Date(ms - 3 * HOUR).toISOString().slice(0, 19)}-03:00`;
