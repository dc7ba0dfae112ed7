import { reportCrash } from './crashReports';
import { exclusively } from './tabs';

/** Where the service worker (app/public/offline.js) puts each share, as the form that it came in. */
const SHARES = 'shares';

async function takeShared(take) {
  if (!(await window.caches?.has(SHARES))) return;
  const cache = await caches.open(SHARES);
  for (const request of await cache.keys()) {
    const form = await (await cache.match(request)).formData();
    await take({
      files: form.getAll('files').filter(file => file.name),
      texts: [...new Set([form.get('text'), form.get('url')])].filter(Boolean),
    });
    await cache.delete(request);
  }
}

/** See incoming.js. Only the installed panel is offered shares, and files to open. */
export function watchIncoming(take) {
  exclusively(SHARES, () => takeShared(take)).catch(reportCrash);
  window.launchQueue?.setConsumer(async ({ files: handles }) => {
    if (handles.length)
      await take({ files: await Promise.all(handles.map(each => each.getFile())) });
  });
  return () => {};
}
