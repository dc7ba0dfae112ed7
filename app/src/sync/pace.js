// How often an idle app talks to the server.

/** How long a request for changes is held: under the five minutes after which browsers give up. */
export const WAIT_SECONDS = 240;

/** The same where something cuts a silent request, as many proxies do after a minute. */
export const SHORT_WAIT_SECONDS = 50;

/** The open company's certificate, settings and role come with its changes. This is for the rest. */
export const SESSION_REFRESH_MS = 30 * 60_000;
