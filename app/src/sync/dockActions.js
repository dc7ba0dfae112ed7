import { checkCertificate, checkConsult, isVoid } from '@taxdocs/core';
import { selectDocument } from '../store/slices/documents';
import { selectOnline } from '../store/slices/outbox';
import { enqueue, enqueueFiles, enqueueFor, queueConsults } from './actions';
import { documentAt, draftCaptures, draftOn, placesOf } from './drafts';

// As in actions.js, each thunk resolves once its work is on disk.

const FRESH_MS = 3_600_000;

const signed = (state, fields) => ({
  at: new Date().toISOString(),
  by: state.session.user.email,
  ...fields,
});

/**
 * Saves captures, and the arrival of each that has `arrivedAt`, whether or not its key is held.
 * Gives `{ saved, alreadyHeld, arrived }`, all as keys.
 */
export const saveScans = (captures, deliveryId) => async (dispatch, getState) => {
  const { companyId } = getState().session;
  const arrivals = captures.filter(capture => capture.arrivedAt);
  let results;

  function draft(state) {
    const captured = draftCaptures(state, companyId, captures);
    results = captured.results;
    const recorded = arrivals.flatMap(({ accessKey, arrivedAt: at }) => {
      const held = selectDocument(state, accessKey, companyId);
      if (held?.arrivedAt <= at && !deliveryId) return [];
      return draftOn(
        held ?? { companyId, accessKey },
        'arrival',
        signed(state, { at, deliveryId }),
      );
    });
    return [...captured.drafts, ...recorded];
  }

  await dispatch(enqueue([companyId], draft));
  const keysOf = list => list.map(each => each.accessKey);
  return {
    saved: keysOf(results.filter(each => each.created)),
    alreadyHeld: keysOf(results.filter(each => !each.created)),
    arrived: keysOf(arrivals),
  };
};

/** With a connection and a certificate, consults those whose answer may have changed in the last hour. */
export const consultUnlessFresh = keys => async (dispatch, getState) => {
  const state = getState();
  const company = state.session.companies.find(({ id }) => id === state.session.companyId);
  if (!selectOnline(state) || !checkCertificate(company).ok) return;
  const since = new Date(Date.now() - FRESH_MS).toISOString();
  const isStale = document =>
    checkConsult(document).ok && !isVoid(document.verdict) && !(document.lastConsultedAt > since);
  await dispatch(queueConsults(keys.filter(key => isStale(selectDocument(state, key)))));
};

const enqueueOn = (target, kind, payloadOf) =>
  enqueueFor([target], (state, place) => {
    const document = documentAt(state, place);
    return document ? draftOn(document, kind, payloadOf?.(state)) : [];
  });

export const markArrived = targets =>
  enqueueFor(targets, (state, place) => {
    const document = documentAt(state, place);
    return document && !document.arrivedAt ? draftOn(document, 'arrival', signed(state)) : [];
  });

export const undoArrival = target => enqueueOn(target, 'undo_arrival');

export const moveDocument = (target, { id: companyId, cnpj }) =>
  enqueueOn(target, 'move', () => ({ companyId, cnpj }));

/** `change` is as core's `withCheck` takes it. */
export const changeCheck = (target, change) =>
  enqueueOn(target, 'check', state => signed(state, change));

/** Each photo is `{ id, file }`. */
export const sendPhotos = (target, photos) => (dispatch, getState) => {
  const [place] = placesOf(getState(), [target]);
  const drafts = photos.map(({ id, file }) => ({
    ...draftOn(place, 'photo', { id }),
    picked: file,
  }));
  return dispatch(enqueueFiles(drafts));
};
