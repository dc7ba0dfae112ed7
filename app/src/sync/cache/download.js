import { api, ApiError } from '../../api/client';

/** The document's "pdf" or "xml" as the server has it now: `{ bytes, version }`. */
export async function downloadFile(document, extension) {
  const { data, headers } = await api.get(`/documents/${document.id}/${extension}`, {
    responseType: 'arraybuffer',
  });
  const bytes = new Uint8Array(data);
  const version = headers['file-version'];
  // A Wi-Fi sign-in page answers 200 to anything, and a reply that was cut is not the file.
  const cut = !headers['content-encoding'] && bytes.length < Number(headers['content-length']);
  if (!/^[\w-]+$/.test(version ?? '') || cut) throw new ApiError(0);
  return { bytes, version };
}
