import { type BillingStatus, type OwnPlans } from '@baton/domain';

import { api, type Failure } from '@/data';

import { billingServiceFor } from './billingService';

const subscriptionApi = api.enhanceEndpoints({ addTagTypes: ['BillingStatus'] }).injectEndpoints({
  endpoints: (build) => ({
    billingStatus: build.query<BillingStatus, string>({
      queryFn: (companyId, { dispatch }) =>
        billingServiceFor(companyId, dispatch)
          .getStatus()
          .then(
            (data) => ({ data }),
            (error: Failure) => ({ error }),
          ),
      providesTags: ['BillingStatus'],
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

export const { useBillingStatusQuery, useOwnPlansQuery, useRequestSubscriptionMutation } =
  subscriptionApi;

/** Unlike `refetch`, this asks again even when an older request is still on its way. */
export const billingStatusOutdated = subscriptionApi.util.invalidateTags(['BillingStatus']);
