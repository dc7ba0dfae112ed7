import { FILE_TYPES } from '@taxdocs/core';
import { api } from '../../../api/client';

/** An address for the ZIP of a month, or of everything, that needs no token. */
export async function requestExport(companyId, month) {
  const { url, name } = (await api.post(`/companies/${companyId}/export-links`, { month })).data;
  return { url: api.getUri({ url }), name, type: FILE_TYPES.zip };
}
