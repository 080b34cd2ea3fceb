import { type Company, HEADERS, type InvitePreview, type NewCompany } from '@baton/domain';

import { api } from '@/data';

export const { useCreateCompanyMutation, useInvitePreviewQuery, useAcceptInviteMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      createCompany: build.mutation<Company, NewCompany>({
        // With the key, a second try after a lost reply gets the first answer.
        query: (data) => ({
          method: 'POST',
          url: '/companies',
          data,
          headers: { [HEADERS.idempotencyKey]: data.id },
        }),
      }),
      invitePreview: build.query<InvitePreview, string>({
        query: (code) => ({ url: `/invites/${code}` }),
        keepUnusedDataFor: 0,
      }),
      acceptInvite: build.mutation<Company, string>({
        query: (code) => ({ method: 'POST', url: `/invites/${code}/accept`, data: {} }),
      }),
    }),
  });
