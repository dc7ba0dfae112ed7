// The panel's service worker. It keeps a copy of the panel's own files, so that the page opens with no
// connection, takes in shares, and leaves the API alone. The build writes the list of files and its
// version.
/* global PANEL_FILES, PANEL_VERSION */
importScripts('/panel-files.js');

/** The page takes them from here: see src/platform/incoming.web.js. */
const SHARES = 'shares';

self.addEventListener('install', event => {
  const copying = caches.open(PANEL_VERSION).then(cache => cache.addAll(PANEL_FILES));
  event.waitUntil(copying.then(() => self.skipWaiting()));
});

async function dropOlderCopies() {
  const older = (await caches.keys()).filter(name => name !== PANEL_VERSION && name !== SHARES);
  await Promise.all(older.map(name => caches.delete(name)));
}

self.addEventListener('activate', event => event.waitUntil(dropOlderCopies()));

const PATIENCE_MS = 3000;
/** After one file has waited in vain, the rest of the page does not wait again. */
const GIVEN_UP_MS = 10_000;
let givenUpAt = -Infinity;

/** The server's whole reply, or nothing: a connection may be accepted and then stay silent. */
async function fromServer(request) {
  const signal = AbortSignal.timeout(PATIENCE_MS);
  try {
    const response = await fetch(request, { signal });
    const { status, headers } = response;
    if (response.type === 'opaqueredirect') return response;
    return status < 500 ? new Response(await response.blob(), { status, headers }) : undefined;
  } catch {
    if (signal.aborted) givenUpAt = performance.now();
    return undefined;
  }
}

/** The server comes first, so that a new release is never hidden by the copy. */
async function fromServerOrCopy(request, path) {
  const copy = await caches.match(path);
  if (!copy) return fetch(request);
  if (performance.now() - givenUpAt < GIVEN_UP_MS) return copy;
  return (await fromServer(request)) ?? copy;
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

/** The manifest's share target. Nothing goes to the server until the user has chosen a company. */
async function keepShare(request) {
  const [cache, form] = await Promise.all([caches.open(SHARES), request.formData()]);
  await cache.put(`/panel/share/${crypto.randomUUID()}`, new Response(form));
  return Response.redirect('/', 303);
}

self.addEventListener('fetch', event => {
  const { pathname } = new URL(event.request.url);
  const path = /^\/(panel(\/|$)|$)/.test(pathname) ? '/index.html' : decodeURI(pathname);
  if (event.request.method === 'POST' && pathname === '/panel/share') {
    event.respondWith(keepShare(event.request));
  } else if (event.request.method === 'GET' && PANEL_FILES.includes(path)) {
    event.respondWith(fromServerOrCopy(event.request, path));
  } else if (path.startsWith('/vendor/digits/')) {
    event.respondWith(fromCopyOrServer(event.request, path));
  }
});
