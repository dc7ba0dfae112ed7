import { planBundle } from '@taxdocs/core';
import dayjs from 'dayjs';
import pLimit from 'p-limit';
import { loadBytes, versionOf } from '../../sync/cache/files';

const PARALLEL = 4;
const FRAME_MS = 30;

// pdf-lib is a third of the app's size, and most people never merge.
export const prepareBundling = () => import('./bundlers');

/** Differs as soon as a bundle of these documents would say anything else. */
export const signatureOf = documents =>
  JSON.stringify(
    planBundle(documents).entries.map(({ document, ...entry }) => [
      entry,
      versionOf(document, 'pdf'),
      versionOf(document, 'xml'),
      document.status,
    ]),
  );

/** Core's `assembleBundle` over the device's copies. It rejects once `signal` is aborted. */
export const buildBundle =
  (documents, extension, { signal, onProgress }) =>
  async (dispatch, getState) => {
    const { assembleBundle } = await prepareBundling();
    const { session } = getState();
    const inTurn = pLimit(PARALLEL);
    function stopIfCancelled() {
      if (signal.aborted) throw new Error('The bundle was cancelled');
    }

    let drawnAt = Date.now();
    return assembleBundle(documents, extension, {
      authority: session.server.authority,
      now: Date.now(),
      day: dayjs().format('YYYY-MM-DD'),
      companyOf: ({ companyId = session.companyId }) =>
        session.companies.find(({ id }) => id === companyId),
      load: (document, part) =>
        inTurn(() => {
          stopIfCancelled();
          return dispatch(loadBytes(document, part));
        }),
      async afterEach(share) {
        // Cached files never wait, so the screen needs its turn to show progress and hear Cancel.
        if (Date.now() - drawnAt > FRAME_MS) {
          onProgress(share);
          await new Promise(resolve => setTimeout(resolve));
          drawnAt = Date.now();
        }
        stopIfCancelled();
      },
    });
  };
