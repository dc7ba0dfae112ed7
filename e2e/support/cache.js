/** The names of the PDFs and XMLs that the panel has saved in the browser. */
export const cachedFiles = page =>
  page.evaluate(async () => {
    if (!(await indexedDB.databases()).some(({ name }) => name === 'taxdocs-files')) return [];
    const resultOf = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('taxdocs-files'));
    const keys = await resultOf(database.transaction('files').objectStore('files').getAllKeys());
    database.close();
    return keys.map(([name]) => name);
  });

export async function waitForCache(page, count) {
  const deadline = Date.now() + 30_000;
  for (let held; (held = (await cachedFiles(page)).length) !== count;) {
    if (Date.now() > deadline) throw new Error(`The cache holds ${held} files, not ${count}`);
    await page.waitForTimeout(50);
  }
}

/** The viewer and the bundling code are the last things that the panel fetches ahead. */
export const waitForOfflineCode = async page => {
  const isViewer = worker => worker.url().includes('pdfjs');
  const worker = page.workers().find(isViewer) ?? (await page.waitForEvent('worker', isViewer));
  while (!(await worker.evaluate(() => 'pdfjsWorker' in globalThis))) await page.waitForTimeout(50);
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(entry => /bundlers/.test(entry.name)),
  );
};
