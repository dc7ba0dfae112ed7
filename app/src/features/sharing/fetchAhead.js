import { eraseOutgoing } from '../../platform/handOver';
import { prepareViewer } from '../../platform/PdfPages';
import { listeners } from '../../store/listeners';
import {
  deviceDataErased,
  selectDocument,
  selectDocuments,
  selectDocumentsLoaded,
} from '../../store/slices/documents';
import { selectOnline } from '../../store/slices/outbox';
import { prepareBundling } from './bundle';
import { CACHE_BYTES, copiesOf, eraseCopies, removeCopies } from '../../sync/cache/copies';
import { loadBytes, selectShelf, versionOf } from '../../sync/cache/files';

const RECENT = 50;
const BOOKMARKED = 500;
const SETTLE_MS = 400;
/** Recent and bookmarked files may take this much, which leaves the rest to those the user opened. */
const AHEAD_BYTES = CACHE_BYTES / 2;

/** The files worth having that the device lacks. Copies of changed documents come first. */
async function missingFiles(state) {
  const shelf = selectShelf(state);
  const outdated = [];
  const current = new Map();
  for (const { accessKey, extension, version, size } of await copiesOf(shelf)) {
    const document = selectDocument(state, accessKey);
    const wanted = document && versionOf(document, extension);
    if (!wanted) await removeCopies({ ...shelf, accessKey, extension });
    else if (wanted === version) current.set(accessKey + extension, size);
    else outdated.push({ document, extension, replaces: true });
  }

  const printable = selectDocuments(state).filter(document => document.pdfVersion);
  const likely = new Set([
    ...printable.slice(0, RECENT),
    ...printable.filter(document => document.bookmarked).slice(0, BOOKMARKED),
  ]);
  // The XML too, so that the ZIP for accounting is whole offline.
  const ahead = ['pdf', 'xml']
    .flatMap(extension => [...likely].map(document => ({ document, extension })))
    .filter(({ document, extension }) => versionOf(document, extension));
  const sizeHeld = ({ document, extension }) => current.get(document.accessKey + extension) ?? 0;
  return {
    missing: [...outdated, ...ahead.filter(file => !sizeHeld(file))],
    heldBytes: ahead.reduce((sum, file) => sum + sizeHeld(file), 0),
    hasPdfs: printable.length > 0,
  };
}

async function fetchAhead(_, { cancelActiveListeners, delay, pause, dispatch, getState }) {
  cancelActiveListeners();
  await delay(SETTLE_MS);
  const state = getState();
  if (!selectDocumentsLoaded(state) || !selectOnline(state) || state.session.expired) return;

  const { missing, heldBytes, hasPdfs } = await pause(missingFiles(state));
  let room = AHEAD_BYTES - heldBytes;
  for (const { document, extension, replaces } of missing) {
    if (!replaces && room <= 0) break;
    const failure = await pause(
      dispatch(loadBytes(document, extension)).then(
        bytes => void (room -= bytes.length),
        error => error,
      ),
    );
    // One document's refusal is told when the user opens it. Any other would repeat for the rest.
    if (failure && failure.status !== 422 && failure.status !== 404) return;
  }
  // A browser fetches this code on demand, which would be too late once it is offline.
  if (hasPdfs) await Promise.allSettled([prepareViewer(), prepareBundling()]);
}

listeners.startListening({
  predicate: (_, now, before) =>
    now.documents !== before.documents ||
    now.session.companyId !== before.session.companyId ||
    selectOnline(now) !== selectOnline(before),
  effect: fetchAhead,
});

listeners.startListening({
  actionCreator: deviceDataErased,
  async effect({ payload }) {
    await eraseCopies(payload);
    eraseOutgoing();
  },
});
