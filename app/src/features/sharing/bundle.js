import { bundleFileName, documentTitle, FILE_TYPES } from '@taxdocs/core';
import dayjs from 'dayjs';
import { selectCompany } from '../../store/slices/session';
import { loadBytes } from '../../sync/cache/files';

const PARALLEL = 4;
const FRAME_MS = 30;

// pdf-lib is a third of the app's size, and most people never merge.
export const prepareBundling = () => import('./bundlers');

/** Starts each task once the one `PARALLEL` before it is over, and gives their promises in order. */
function inLanes(items, task) {
  const started = [];
  items.forEach((item, index) => {
    const turn = Promise.resolve(started[index - PARALLEL]);
    started.push(turn.then(() => task(item)));
  });
  return started;
}

/**
 * Puts the documents in one "pdf" or "zip". Gives `{ file, leftOut }`, with `file` null when there
 * was nothing to put in it, or nothing at all when it is cancelled.
 */
export const buildBundle =
  (documents, extension, { signal, onProgress }) =>
  async (dispatch, getState) => {
    const { authority } = getState().session.server;
    const name = bundleFileName(
      selectCompany(getState()),
      dayjs().format('YYYY-MM-DD'),
      extension,
      authority,
    );
    const bundlers = await prepareBundling();
    const leftOut = [];
    const leaveOut = (document, part, error) => void leftOut.push({ document, part, error });

    async function partsOf(document) {
      if (signal.aborted) return {};
      const load = part =>
        dispatch(loadBytes(document, part)).catch(error => leaveOut(document, part, error));
      return {
        pdf: await load('pdf'),
        xml: extension === 'zip' && document.hasXml ? await load('xml') : undefined,
      };
    }

    const merger = extension === 'pdf' && (await bundlers.createMerger(name.replace(/\.pdf$/, '')));
    const archive = extension === 'zip' && bundlers.createArchive({ authority, date: new Date() });
    const chunks = [];
    let included = 0;
    let drawnAt = Date.now();
    for (const [index, loading] of inLanes(documents, partsOf).entries()) {
      const document = documents[index];
      const parts = await loading;
      if (signal.aborted) return undefined;
      if (archive) {
        chunks.push(...archive.add(document, parts));
        if (parts.pdf || parts.xml) included++;
      } else if (parts.pdf) {
        await merger.add(documentTitle(document), parts.pdf).then(
          () => included++,
          error => leaveOut(document, 'pdf', error),
        );
      }
      // Cached files never wait, so the screen needs its turn to show progress and hear Cancel.
      if (Date.now() - drawnAt > FRAME_MS) {
        onProgress((index + 1) / documents.length);
        await new Promise(resolve => setTimeout(resolve));
        drawnAt = Date.now();
      }
    }

    leftOut.sort((a, b) => documents.indexOf(a.document) - documents.indexOf(b.document));
    if (!included) return { file: null, included, leftOut };
    const bytes = archive ? bundlers.joinBytes([...chunks, ...archive.end()]) : await merger.end();
    return signal.aborted
      ? undefined
      : { file: { name, type: FILE_TYPES[extension], bytes }, included, leftOut };
  };
