import { createApi } from '@reduxjs/toolkit/query/react';
import { api } from './client';

/** Data that is shown only while online, and never stored on the device. Features add endpoints. */
export const remote = createApi({
  reducerPath: 'remote',
  baseQuery: request =>
    api.request(request).then(
      ({ data }) => ({ data }),
      error => ({ error }),
    ),
  tagTypes: ['Members'],
  refetchOnMountOrArgChange: true,
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});
