import { FILE_TYPES, goodsReportName, Refusal } from '@taxdocs/core';
import { api } from '../../../api/client';

export async function fetchContents({ id }) {
  const { data } = await api.get(`/documents/${id}/content`);
  // A Wi-Fi sign-in page answers 200 to anything.
  if (!Array.isArray(data?.items)) throw new Refusal('unreachable');
  return data;
}

async function fetchBytes(url, type) {
  const { data, headers } = await api.get(url, { responseType: 'arraybuffer' });
  if (!headers['content-type']?.startsWith(type)) throw new Refusal('unreachable');
  return new Uint8Array(data);
}

export const fetchPhoto = (documentId, photoId) =>
  fetchBytes(`/documents/${documentId}/photos/${photoId}`, 'image/jpeg');

/** The report as the share sheet takes it. */
export const fetchReport = async (document, authority) => ({
  name: goodsReportName(document, authority),
  type: FILE_TYPES.pdf,
  bytes: await fetchBytes(`/documents/${document.id}/check/report`, FILE_TYPES.pdf),
});
