import { remote } from '../../../api/remote';

const aboutLink = (build, url) =>
  build.query({ query: token => ({ method: 'post', url, data: { token }, anonymous: true }) });

export const {
  useAccountQuery,
  useConfirmationQuery,
  useInvitationQuery,
  usePlanQuery,
  useResetLinkQuery,
} = remote.injectEndpoints({
  endpoints: build => ({
    account: build.query({ query: () => ({ url: '/account' }) }),
    confirmation: aboutLink(build, '/auth/confirm'),
    invitation: aboutLink(build, '/invitations/describe'),
    resetLink: aboutLink(build, '/auth/reset/describe'),
    plan: build.query({ query: companyId => ({ url: `/companies/${companyId}/plan` }) }),
  }),
});

/** Shows what the server has just answered, without asking again. */
export const accountChanged = fields =>
  remote.util.updateQueryData('account', undefined, account => ({ ...account, ...fields }));
