/* global indexedDB */
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

// What the panel of commit b3bc07f left in Chromium, signed in to the SQLite database beside it.
// Offline, it typed Nº 21 and consulted it, bookmarked Nº 5, deleted Nº 6, confirmed Nº 4, picked
// the XML of Nº 22 and a PDF of Nº 23, and scanned Nº 24 and 25 into the tray. It is never made again.

/** `{ localStorage, values, files }`: the stored texts by key, and the kept files in base64. */
export const releasedDevice = () =>
  JSON.parse(gunzipSync(readFileSync(new URL('device-1.0.0.json.gz', import.meta.url))));

/** Runs in a page of the panel's origin, and stores it all as that release did. */
export async function storeInBrowser(stored) {
  const fill = (name, store, entries) =>
    new Promise((resolve, reject) => {
      const opening = indexedDB.open(name);
      opening.onupgradeneeded = () => {
        const values = opening.result.createObjectStore(store);
        for (const [key, value] of entries) values.put(value, key);
      };
      opening.onsuccess = () => resolve(opening.result.close());
      opening.onerror = reject;
    });
  const decoded = ([path, text]) => [
    path,
    Uint8Array.from(atob(text), c => c.charCodeAt(0)).buffer,
  ];
  Object.assign(localStorage, stored.localStorage);
  await fill('taxdocs', 'values', Object.entries(stored.values));
  await fill('taxdocs-imports', 'files', Object.entries(stored.files).map(decoded));
}
