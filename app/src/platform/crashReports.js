// Crashlytics has no web SDK: in a browser, errors go no further than its console.

export function startCrashReports() {}

export const reportCrash = error => console.error(error);
