import { type Invite, type NewInvite } from '@baton/domain';

import { api } from '@/data';

export const { useCreateInviteMutation, useRevokeInviteMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    createInvite: build.mutation<Invite, NewInvite & { companyId: string }>({
      query: ({ companyId, ...data }) => ({
        method: 'POST',
        url: `/companies/${companyId}/invites`,
        data,
      }),
    }),
    revokeInvite: build.mutation<Invite, string>({
      query: (code) => ({ method: 'DELETE', url: `/invites/${code}` }),
    }),
  }),
});
