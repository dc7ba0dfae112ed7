import { remote } from '../../../api/remote';

const change = (build, query) => build.mutation({ query, invalidatesTags: ['Links'] });

export const { useLinksQuery, useCreateLinkMutation, useEndLinkMutation } = remote
  .enhanceEndpoints({ addTagTypes: ['Links'] })
  .injectEndpoints({
    endpoints: build => ({
      links: build.query({
        query: documentId => ({ url: `/documents/${documentId}/links` }),
        providesTags: ['Links'],
      }),
      createLink: change(build, ({ documentId, days }) => ({
        method: 'post',
        url: `/documents/${documentId}/links`,
        data: { days },
      })),
      endLink: change(build, ({ documentId, id }) => ({
        method: 'delete',
        url: `/documents/${documentId}/links/${id}`,
      })),
    }),
  });
