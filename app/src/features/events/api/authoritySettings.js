import { api } from '../../../api/client';
import { remote } from '../../../api/remote';

// None of these goes through the outbox: a certificate and its password are never kept on a device.

export const uploadCertificate = (companyId, file, password) =>
  file.lend(part => {
    const form = new FormData();
    form.append('password', password);
    form.append('file', part);
    return api.post(`/companies/${companyId}/certificate`, form, {
      headers: { 'Content-Type': 'multipart/form-data' },
    });
  });

export const issueTestCertificate = companyId =>
  api.post(`/companies/${companyId}/test-certificate`);

export const saveReceiving = (companyId, changes) =>
  api.patch(`/companies/${companyId}/receiving`, changes);

export const testConnection = companyId => api.post(`/companies/${companyId}/connection-test`);

export const { useFeedQuery } = remote.injectEndpoints({
  endpoints: build => ({
    feed: build.query({ query: companyId => ({ url: `/companies/${companyId}/feed` }) }),
  }),
});

export async function downloadFeedItem(companyId, itemId) {
  const { data, headers } = await api.get(`/companies/${companyId}/feed/items/${itemId}`, {
    responseType: 'arraybuffer',
  });
  const [, name] = /filename="?([^";]+)/.exec(headers['content-disposition']);
  return { name, type: headers['content-type'].split(';')[0], bytes: new Uint8Array(data) };
}
