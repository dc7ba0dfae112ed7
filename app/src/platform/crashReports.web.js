// Crashlytics has no web SDK: in a browser, errors go no further than its console.

export function startCrashReports() {}

/** Raised as an uncaught error, so that whatever watches the page sees it too. */
export const reportCrash = error => window.reportError(error);
