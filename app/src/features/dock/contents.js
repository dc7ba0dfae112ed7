import { hasGoods, isVoid, Refusal } from '@taxdocs/core';
import * as storage from '../../platform/storage';
import { listeners } from '../../store/listeners';
import { selectScope } from '../../store/scope';
import { selectDocuments, selectDocumentsLoaded } from '../../store/slices/documents';
import { selectOnline } from '../../store/slices/outbox';
import { fetchContents } from './api/dock';
import { shelfOf } from './shelf';

const RECENT = 50;
const AWAITED = 500;
const JUST_ARRIVED_MS = 7 * 86_400_000;
/** Past this many for a company, those that are neither recent nor awaited make room. */
const MOST_KEPT = 1500;
const SETTLE_MS = 600;

const folderOf = (state, companyId) => `${shelfOf(selectScope(state), companyId)}/contents/`;

const nameOf = (state, { companyId, accessKey, xmlVersion }) =>
  `${folderOf(state, companyId)}${accessKey}.${xmlVersion}`;

async function fetchAndKeep(document, getState) {
  const name = nameOf(getState(), document);
  const { items, orderNumbers } = await fetchContents(document);
  const contents = { items, orderNumbers };
  // The user may have signed out, or left the company, while this was on its way.
  const isStillOurs =
    name === nameOf(getState(), document) &&
    getState().session.companies.some(({ id }) => id === document.companyId);
  // A full disk must not keep the items off the screen.
  if (isStillOurs) await storage.write({ [name]: contents }).catch(() => {});
  return contents;
}

/** A note's `{ items, orderNumbers }`: the device's copy if it is current, else the server's. */
export const loadContents = document => async (_, getState) => {
  const held = await storage.read(nameOf(getState(), document));
  if (held) return held;
  if (!selectOnline(getState())) throw new Refusal('contents_not_on_device');
  return fetchAndKeep(document, getState).catch(error => {
    throw error.code === 'unreachable' ? new Refusal('contents_not_on_device') : error;
  });
};

/** By document, the contents that the device holds of these. Nothing is fetched. */
export const readHeldContents = documents => async (_, getState) => {
  const names = new Set(await storage.keys());
  const held = documents.filter(each => each.xmlVersion && names.has(nameOf(getState(), each)));
  const contents = await storage.readMany(held.map(each => nameOf(getState(), each)));
  return new Map(held.map((each, i) => [each, contents[i]]).filter(([, found]) => found));
};

/** The notes that somebody may want to check where there is no signal, the likeliest first. */
function worthKeeping(documents) {
  const notes = documents.filter(document => document.xmlVersion && hasGoods(document));
  const since = new Date(Date.now() - JUST_ARRIVED_MS).toISOString();
  const isAwaited = ({ model, arrivedAt, verdict, manifestation }) =>
    model === '55' && !arrivedAt && !isVoid(verdict) && ['none', 'aware'].includes(manifestation);
  return new Set([
    ...notes.slice(0, RECENT),
    ...notes.filter(({ arrivedAt }) => arrivedAt > since).slice(0, AWAITED),
    ...notes.filter(isAwaited).slice(0, AWAITED),
  ]);
}

async function keepContents(_, { cancelActiveListeners, delay, pause, getState }) {
  cancelActiveListeners();
  await delay(SETTLE_MS);
  const state = getState();
  if (!selectDocumentsLoaded(state) || !selectOnline(state) || state.session.expired) return;

  const folder = folderOf(state, state.session.companyId);
  const held = new Set((await pause(storage.keys())).filter(name => name.startsWith(folder)));
  const wanted = new Map(
    [...worthKeeping(selectDocuments(state))].map(each => [nameOf(state, each), each]),
  );
  if (held.size > MOST_KEPT) await pause(storage.remove([...held].filter(x => !wanted.has(x))));
  for (const [name, document] of wanted) {
    if (held.has(name)) continue;
    const failure = await pause(
      fetchAndKeep(document, getState).then(
        () => null,
        error => error,
      ),
    );
    // One note's refusal is told when the user opens it. Any other would repeat for the rest.
    if (failure && failure.status !== 422 && failure.status !== 404) return;
  }
}

listeners.startListening({
  predicate: (_, now, before) =>
    now.documents !== before.documents ||
    now.session.companyId !== before.session.companyId ||
    selectOnline(now) !== selectOnline(before),
  effect: keepContents,
});
