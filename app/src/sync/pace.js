// How often an idle app talks to the server.

/** How long a request for changes is held: under the minute after which proxies cut a silent one. */
export const WAIT_SECONDS = 50;

/** The open company's certificate, settings and role come with its changes. This is for the rest. */
export const SESSION_REFRESH_MS = 10 * 60_000;
