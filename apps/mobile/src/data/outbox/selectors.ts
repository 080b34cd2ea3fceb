import { createSelector } from '@reduxjs/toolkit';

import { type AppState } from '../state';
import { type OutboxEntry, setAsideAmong, taskIdOf } from './writes';

const selectEntries = (state: AppState): OutboxEntry[] => state.outbox.entries;

export const selectSetAsideEntries = createSelector([selectEntries], setAsideAmong);

/** Entries that the screens show as done, whether or not the server has them yet. */
export const selectLiveEntries = createSelector(
  [selectEntries, selectSetAsideEntries],
  (entries, setAside) => entries.filter((entry) => !setAside.includes(entry)),
);

export const selectWaitingEntries = createSelector([selectLiveEntries], (entries) =>
  entries.filter((entry) => entry.storedInRevision === undefined),
);

export const selectUnsentTaskIds = createSelector(
  [selectWaitingEntries],
  (entries): ReadonlySet<string> =>
    new Set(entries.flatMap(({ write }) => (write.type !== 'task.see' && taskIdOf(write)) || [])),
);

export function selectUnsentCount(state: AppState): number {
  return selectWaitingEntries(state).length + selectSetAsideEntries(state).length;
}

export function selectUpdatedElsewhereTitle(state: AppState): string | null {
  return state.outbox.updatedElsewhereTitle;
}

/** The server has said that the subscription is over, whatever the cached company still says. */
export function selectIsRefusedAsExpired({ outbox, session }: AppState): boolean {
  return outbox.entries.some(
    ({ companyId, refusal }) =>
      refusal === 'subscription_required' && companyId === session.current?.companyId,
  );
}
