import { FILE_TYPES } from '@taxdocs/core';
import { api } from '../../../api/client';
import { remote } from '../../../api/remote';

// A `choice` is `{ companyId, …}` with the export's own parameters and the list's filters.

const asText = params =>
  Object.fromEntries(
    Object.entries(params)
      .filter(([, value]) => value != null && value !== '')
      .map(([name, value]) => [name, String(value)]),
  );

export const { useExportPlanQuery, useLastExportQuery } = remote.injectEndpoints({
  endpoints: build => ({
    exportPlan: build.query({
      query: ({ companyId, ...params }) => ({
        url: `/companies/${companyId}/export-plan`,
        params: asText(params),
        // Years of documents take longer to go through than the usual request may.
        timeout: 120_000,
      }),
    }),
    lastExport: build.query({
      query: companyId => ({ url: `/companies/${companyId}/exports/last` }),
    }),
  }),
});

/** The export's id, and an address for its ZIP that needs no token. */
export async function requestExport({ companyId, ...params }) {
  const { data } = await api.post(`/companies/${companyId}/export-links`, asText(params), {
    timeout: 120_000,
  });
  return { ...data, url: api.getUri({ url: data.url }), type: FILE_TYPES.zip };
}

export const fetchExport = async (companyId, id) =>
  (await api.get(`/companies/${companyId}/exports/${id}`)).data.export;

/** The server may have sent every byte of a file that never reached the disk. */
export const disownExport = (companyId, id) => api.delete(`/companies/${companyId}/exports/${id}`);
