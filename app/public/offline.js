// The panel's service worker. It keeps a copy of the panel's own files, so that the page opens with no
// connection, and leaves the API alone. The build writes the list of files and its version.
/* global PANEL_FILES, PANEL_VERSION */
importScripts('/panel-files.js');

self.addEventListener('install', event => {
  const copying = caches.open(PANEL_VERSION).then(cache => cache.addAll(PANEL_FILES));
  event.waitUntil(copying.then(() => self.skipWaiting()));
});

async function dropOlderCopies() {
  const older = (await caches.keys()).filter(name => name !== PANEL_VERSION);
  await Promise.all(older.map(name => caches.delete(name)));
}

self.addEventListener('activate', event => event.waitUntil(dropOlderCopies()));

/** The server comes first, so that a new release is never hidden by the copy. */
async function fromServerOrCopy(request, path) {
  const response = await fetch(request).catch(() => Response.error());
  const reached = response.type !== 'error' && response.status < 500;
  return reached ? response : ((await caches.match(path)) ?? response);
}

/** For what is too large to fetch ahead. A new release starts a new copy, so this is never stale. */
async function fromCopyOrServer(request, path) {
  const cache = await caches.open(PANEL_VERSION);
  const kept = await cache.match(path);
  if (kept) return kept;
  const response = await fetch(request);
  if (response.ok) await cache.put(path, response.clone()).catch(() => {});
  return response;
}

self.addEventListener('fetch', event => {
  const { pathname } = new URL(event.request.url);
  const path = /^\/(panel(\/|$)|$)/.test(pathname) ? '/index.html' : decodeURI(pathname);
  if (event.request.method === 'GET' && PANEL_FILES.includes(path)) {
    event.respondWith(fromServerOrCopy(event.request, path));
  } else if (path.startsWith('/vendor/digits/')) {
    event.respondWith(fromCopyOrServer(event.request, path));
  }
});
