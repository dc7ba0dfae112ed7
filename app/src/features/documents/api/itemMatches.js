import { remote } from '../../../api/remote';

export const { useItemMatchesQuery } = remote.injectEndpoints({
  endpoints: build => ({
    /** For each company, the documents that the search finds only by an item. */
    itemMatches: build.query({
      async queryFn({ companyIds, q, deleted }, _api, _options, request) {
        const replies = await Promise.all(
          companyIds.map(id =>
            request({ url: `/companies/${id}/item-matches`, params: { q, deleted } }),
          ),
        );
        return replies.find(reply => reply.error) ?? { data: replies.map(reply => reply.data) };
      },
    }),
  }),
});
