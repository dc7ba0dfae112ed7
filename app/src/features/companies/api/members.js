import { remote } from '../../../api/remote';

const change = (build, query) => build.mutation({ query, invalidatesTags: ['Members'] });

export const {
  useMembersQuery,
  useInviteMutation,
  useWithdrawInvitationMutation,
  useChangeRoleMutation,
  useRemoveMemberMutation,
} = remote.injectEndpoints({
  endpoints: build => ({
    members: build.query({
      query: companyId => ({ url: `/companies/${companyId}/members` }),
      providesTags: ['Members'],
    }),
    invite: change(build, ({ companyId, ...data }) => ({
      method: 'post',
      url: `/companies/${companyId}/invitations`,
      data,
    })),
    withdrawInvitation: change(build, ({ companyId, id }) => ({
      method: 'delete',
      url: `/companies/${companyId}/invitations/${id}`,
    })),
    changeRole: change(build, ({ companyId, userId, role }) => ({
      method: 'patch',
      url: `/companies/${companyId}/members/${userId}`,
      data: { role },
    })),
    removeMember: change(build, ({ companyId, userId, confirmation }) => ({
      method: 'delete',
      url: `/companies/${companyId}/members/${userId}`,
      params: { confirmation },
    })),
  }),
});
