import { type BillingStatus, type OwnPlans } from '@baton/domain';

import { api } from '@/data';

export const { useBillingStatusQuery, useOwnPlansQuery, useRequestSubscriptionMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      billingStatus: build.query<BillingStatus, string>({
        query: (companyId) => ({ url: `/companies/${companyId}/subscription` }),
      }),
      ownPlans: build.query<OwnPlans, undefined>({ query: () => ({ url: '/me/subscriptions' }) }),
      requestSubscription: build.mutation<unknown, string>({
        query: (companyId) => ({
          method: 'POST',
          url: `/companies/${companyId}/subscription/requests`,
        }),
      }),
    }),
  });
