import { type ChangeSet, type ChangesPage } from '@baton/domain';

import { type Cache, cacheFrom, cacheReplaced, changesReceived } from '../cache/cacheReducer';
import { callServer } from '../http';
import { removeEntries } from '../outbox/outbox';
import { type AppState, type AppThunk } from '../state';

/** A new role changes what a person may read, which no list of changes can express. */
export function changesOwnRole({ cache, session }: AppState, changes: ChangeSet): boolean {
  const me = changes.members?.find(({ userId }) => userId === session.current?.user.id);
  return me !== undefined && me.role !== cache?.tables.members.get(me.id)?.role;
}

function fetchPage(
  companyId: string,
  after: Pick<ChangesPage, 'revision' | 'cursor'>,
  signal: AbortSignal,
): AppThunk<Promise<ChangesPage>> {
  return async (dispatch) => {
    const url = `/companies/${companyId}/changes`;
    const params = { since: after.revision, cursor: after.cursor };
    const { data } = await dispatch(
      callServer<ChangesPage>({ url, params, signal, timeout: 60_000 }),
    );
    if (signal.aborted) throw new Error('The company was closed');
    return data;
  };
}

function syncInFull(companyId: string, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const stored = getState().outbox.entries.filter(
      (entry) => entry.storedInRevision !== undefined,
    );
    let page = await dispatch(fetchPage(companyId, { revision: 0 }, signal));
    const pages = [page];
    while (page.more) {
      page = await dispatch(fetchPage(companyId, page, signal));
      pages.push(page);
    }
    dispatch(cacheReplaced(cacheFrom(page, pages)));
    dispatch(removeEntries(stored));
  };
}

/** Resolves to false when the cache cannot be brought up to date by changes alone. */
function syncSince(cache: Cache, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    let position: Pick<ChangesPage, 'revision' | 'more'> = { revision: cache.revision, more: true };
    while (position.more) {
      const page = await dispatch(fetchPage(cache.company.id, position, signal));
      const isComparable = page.epoch === cache.epoch && page.revision >= cache.revision;
      if (!isComparable || changesOwnRole(getState(), page)) return false;
      dispatch(changesReceived({ revision: page.revision, changes: page }));
      position = page;
    }
    return true;
  };
}

export function catchUp(companyId: string, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { cache } = getState();
    const isCaughtUp = cache !== null && (await dispatch(syncSince(cache, signal)));
    if (!isCaughtUp) await dispatch(syncInFull(companyId, signal));
  };
}
