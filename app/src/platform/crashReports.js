import { ERRORS } from '@taxdocs/core';
import Constants from 'expo-constants';

let record = error => console.error(error);

/** An error's message may quote a document, so a report holds only its kind and its place. */
function withoutContent(error) {
  const kind = /^[A-Za-z]*Error$/.test(error?.name) ? error.name : 'Error';
  const frames = String(error?.stack)
    .replace(error?.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  const report = new Error(Object.hasOwn(ERRORS, error?.code) ? `${kind} ${error.code}` : kind);
  report.stack = [`Error: ${report.message}`, ...frames].join('\n');
  return report;
}

/** Does nothing in a build made without the Firebase files, where loading Crashlytics would throw. */
export function startCrashReports() {
  if (!Constants.expoConfig?.extra?.crashReports) return;
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  record = error => {
    if (__DEV__) console.error(error);
    recordError(crashlytics, withoutContent(error));
  };

  // Crashlytics has just put in a handler that sends each uncaught error whole. Ours goes before it.
  const sendToCrashlytics = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => {
    if (__DEV__) console.error(error);
    return sendToCrashlytics(withoutContent(error), fatal);
  });

  // Crashlytics watches only the Promise polyfill, which Hermes does not use. In development
  // React Native has this tracker, and shows the error.
  if (!__DEV__)
    global.HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => record(error),
    });
}

/** For a fault of ours that the app survived. */
export const reportCrash = error => record(error);
