import { api } from '../../../api/client';

// None of these goes through the outbox: a certificate and its password are never kept on a device.

export function uploadCertificate(companyId, file, password) {
  const form = new FormData();
  form.append('password', password);
  form.append('file', file.part);
  return api.post(`/companies/${companyId}/certificate`, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
  });
}

export const issueTestCertificate = companyId =>
  api.post(`/companies/${companyId}/test-certificate`);

export const saveReceiving = (companyId, changes) =>
  api.patch(`/companies/${companyId}/receiving`, changes);
