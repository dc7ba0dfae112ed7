import { documentFileName, FILE_TYPES, Refusal } from '@taxdocs/core';
import { selectScope, syncNow } from '../../store/slices/documents';
import { selectOnline } from '../../store/slices/outbox';
import { downloadFile } from './download';
import { hasAnyCopy, readCopy, removeCopies, saveCopy } from './copies';

export const versionOf = (document, extension) =>
  extension === 'pdf' ? document.pdfVersion : document.xmlVersion;

/** Where the current company's copies are kept. */
export const selectShelf = state => ({
  scope: selectScope(state),
  companyId: state.session.companyId,
});

const isOnShelf = (state, { scope, companyId }) =>
  selectScope(state) === scope && state.session.companies.some(company => company.id === companyId);

const downloads = new Map();

async function downloadAndKeep(document, place, dispatch, getState) {
  const { bytes, version } = await downloadFile(document, place.extension);
  // The server's copy is newer than our record, and the file's name and marks must agree with it.
  if (version !== versionOf(document, place.extension)) dispatch(syncNow());
  // A full disk must not stop the file from being shared.
  await saveCopy(place, version, bytes).catch(() => {});
  // The user may have signed out, and the cache been erased, while this was on its way.
  if (!isOnShelf(getState(), place)) await removeCopies(place);
  return bytes;
}

/** The bytes of a document's "pdf" or "xml": the device's copy if it is current, else the server's. */
export const loadBytes = (document, extension) => async (dispatch, getState) => {
  const version = versionOf(document, extension);
  if (!version) {
    // A CF-e needs no authorization, but the server draws its PDF.
    const unsent = document.model === '59' && 'not_on_device';
    throw new Refusal(extension === 'xml' ? 'xml_unavailable' : unsent || 'pdf_unavailable');
  }
  const place = { ...selectShelf(getState()), accessKey: document.accessKey, extension };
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
    throw new Refusal((await hasAnyCopy(place)) ? 'copy_outdated' : 'not_on_device');
  }
};

/** The file as the share sheet, the printer and the viewer take it. */
export const loadFile = (document, extension) => async (dispatch, getState) => ({
  name: documentFileName(document, extension, getState().session.server.authority),
  type: FILE_TYPES[extension],
  bytes: await dispatch(loadBytes(document, extension)),
});
