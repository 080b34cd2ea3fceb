import { createSelector } from '@reduxjs/toolkit';

import { selectFormerCompanies, selectSetAsideEntries } from '@/data';

/** Those of a former company are left out: they are shown with the news of the removal. */
export const selectEntriesToReview = createSelector(
  [selectSetAsideEntries, selectFormerCompanies],
  (entries, former) =>
    entries.filter(({ companyId }) => !former.some(({ id }) => id === companyId)),
);
