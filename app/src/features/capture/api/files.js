import { api } from '../../../api/client';

/** 25 MB over a dock's connection, or a ZIP of thousands of XML files, needs more than 15 s. */
const UPLOAD_MS = 180_000;

async function upload(path, file, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', file);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await api.post(path, form, { headers, timeout: UPLOAD_MS })).data;
}

export const extractKeys = async file => (await upload('/documents/extract-key', file)).accessKeys;

/** One result for each document in the file. `keys` picks among those of a PDF. */
export const sendFile = async (companyId, file, keys) =>
  (await upload(`/companies/${companyId}/files`, file, keys && { accessKeys: keys.join(',') }))
    .results;
