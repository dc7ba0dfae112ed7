import { blanksFilled } from '@taxdocs/core';
import { selectAnyDocument, selectDocument } from '../store/slices/documents';

/** A draft of an operation on a document, tied to its capture while that has not been sent. */
export const draftOn = ({ companyId, accessKey, unsentCapture }, kind, payload = {}) => ({
  kind,
  companyId,
  accessKey,
  payload,
  dependsOn: unsentCapture,
});

/**
 * The `drafts` that save the captures in a company, and `results` as the files route gives them. A
 * key that is held is sent again only when the capture knows something that the document lacks.
 */
export function draftCaptures(state, companyId, captures) {
  const drafts = [];
  const results = [];
  const byKey = new Map();
  for (const each of captures) byKey.set(each.accessKey, { ...byKey.get(each.accessKey), ...each });

  for (const { accessKey, source, issueDate, totalCents } of byKey.values()) {
    const held = selectDocument(state, accessKey, companyId);
    const payload = { source, issueDate, totalCents };
    const draft = draftOn(held ?? { companyId, accessKey }, 'create_doc', payload);
    if (!held) drafts.push({ ...draft, makesDocument: true });
    else if (Object.keys(blanksFilled(held, payload)).length) drafts.push(draft);
    results.push({ ok: true, accessKey, created: !held });
  }
  return { drafts, results };
}

/** A target is a key of the current company, or anything with `companyId` and `accessKey`. */
export function placesOf(state, targets) {
  const places = targets.map(target =>
    typeof target === 'string'
      ? { companyId: state.session.companyId, accessKey: target }
      : { companyId: target.companyId, accessKey: target.accessKey },
  );
  return [...new Map(places.map(place => [place.companyId + place.accessKey, place])).values()];
}

export const documentAt = (state, { companyId, accessKey }) =>
  selectAnyDocument(state, accessKey, companyId);
