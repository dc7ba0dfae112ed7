import { documentFileName, FILE_TYPES, pdfVersionAt, Refusal, whyNoPdf } from '@taxdocs/core';
import { receiveDocuments, selectAnyDocument, selectScope } from '../../store/slices/documents';
import { api } from '../../api/client';
import { selectOnline } from '../../store/slices/outbox';
import { downloadFile } from './download';
import { hasAnyCopy, readCopy, removeCopies, saveCopy } from './copies';

export const versionOf = (document, extension) =>
  extension === 'pdf'
    ? pdfVersionAt(document, document.pdfVersion, Date.now())
    : document.xmlVersion;

/** The document as the device knows it now, which may be later than the record at hand. */
export const selectLatest = (state, document) =>
  selectAnyDocument(state, document.accessKey, document.companyId) ?? document;

/** Where a company's copies are kept. */
export const selectShelf = (state, companyId = state.session.companyId) => ({
  scope: selectScope(state),
  companyId,
});

const isOnShelf = (state, { scope, companyId }) =>
  selectScope(state) === scope && state.session.companies.some(company => company.id === companyId);

const downloads = new Map();

async function downloadAndKeep(document, place, dispatch, getState) {
  const { bytes, version: served } = await downloadFile(document, place.extension);
  // By our own clock, or one that disagrees with the server's about a deadline would fetch for ever.
  const version = versionOf(
    { ...document, pdfVersion: served, xmlVersion: served },
    place.extension,
  );
  // The server's copy is newer than our record, and the file's name and marks must agree with it.
  if (version !== versionOf(document, place.extension)) {
    await dispatch(receiveDocuments([(await api.get(`/documents/${document.id}`)).data]));
  }
  // A full disk must not stop the file from being shared.
  await saveCopy(place, version, bytes).catch(() => {});
  // The user may have signed out, and the cache been erased, while this was on its way.
  if (!isOnShelf(getState(), place)) await removeCopies(place);
  return bytes;
}

/** The bytes of a document's "pdf" or "xml": the device's copy if it is current, else the server's. */
export const loadBytes = (document, extension) => async (dispatch, getState) => {
  const version = versionOf(document, extension);
  if (!version) throw new Refusal(extension === 'xml' ? 'xml_unavailable' : whyNoPdf(document));
  const { companyId, accessKey } = document;
  const place = { ...selectShelf(getState(), companyId), accessKey, extension };
  const held = await readCopy(place, version).catch(() => null);
  if (held) return held;

  const id = JSON.stringify([place, version]);
  try {
    // With a weak signal a request would hang for 15 seconds before saying the same.
    if (!selectOnline(getState())) throw new Refusal('unreachable');
    if (!downloads.has(id)) {
      downloads.set(
        id,
        downloadAndKeep(document, place, dispatch, getState).finally(() => downloads.delete(id)),
      );
    }
    return await downloads.get(id);
  } catch (error) {
    if (error.code !== 'unreachable') throw error;
    // A deadline that has drawn near since the copy was saved is no reason to withhold it.
    const earlier = extension === 'pdf' && (await readCopy(place, document.pdfVersion));
    if (earlier) return earlier;
    throw new Refusal((await hasAnyCopy(place)) ? 'copy_outdated' : 'not_on_device');
  }
};

/** The file as the share sheet, the printer and the viewer take it. */
export const loadFile = (document, extension) => async (dispatch, getState) => {
  const bytes = await dispatch(loadBytes(document, extension));
  const { authority } = getState().session.server;
  const name = documentFileName(selectLatest(getState(), document), extension, authority);
  return { name, type: FILE_TYPES[extension], bytes };
};
