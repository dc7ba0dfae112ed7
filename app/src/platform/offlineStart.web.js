/** Long enough for the first screen and the scanner to have had the connection to themselves. */
const SETTLE_MS = 5000;

/** Browsers allow a service worker only on trusted HTTPS and localhost. Elsewhere the panel goes without. */
export function prepareOfflineStart() {
  if (__DEV__) return;
  setTimeout(
    () =>
      navigator.serviceWorker?.register('/offline.js', { updateViaCache: 'none' }).catch(() => {}),
    SETTLE_MS,
  );
}
