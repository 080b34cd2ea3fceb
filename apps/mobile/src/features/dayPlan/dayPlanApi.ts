import { type DayPlan, type PlanRequest } from '@baton/domain';

import { api } from '@/data';

export const { useDraftPlanQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    draftPlan: build.query<DayPlan, PlanRequest>({
      query: (data) => ({ method: 'POST', url: '/dayplan/draft', data }),
      keepUnusedDataFor: 0,
    }),
  }),
});
