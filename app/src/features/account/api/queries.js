import { remote } from '../../../api/remote';

export const { useAccountQuery, useInvitationQuery, usePlanQuery } = remote.injectEndpoints({
  endpoints: build => ({
    account: build.query({ query: () => ({ url: '/account' }) }),
    invitation: build.query({
      query: token => ({
        method: 'post',
        url: '/invitations/describe',
        data: { token },
        anonymous: true,
      }),
    }),
    plan: build.query({ query: companyId => ({ url: `/companies/${companyId}/plan` }) }),
  }),
});
