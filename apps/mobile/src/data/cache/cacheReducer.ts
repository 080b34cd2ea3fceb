import { type ChangeSet, type Company, RECORD_KINDS } from '@baton/domain';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { keepingUnchanged } from '../keepingUnchanged';
import { EMPTY_TABLES, type Tables, withChanges } from './tables';

/** One company as the server has confirmed it, up to `revision`. */
export interface Cache {
  company: Company;
  epoch: string;
  revision: number;
  tables: Tables;
}

export const cacheReplaced = createAction<Cache | null>('cache/replaced');
export const changesReceived = createAction<{ revision: number; changes: ChangeSet }>(
  'cache/changesReceived',
);
/** Records loaded on demand. They only fill gaps, because the change feed may be ahead of them. */
export const recordsFetched = createAction<ChangeSet>('cache/recordsFetched');

function missingFrom({ tables, company }: Cache, fetched: ChangeSet): ChangeSet {
  return Object.fromEntries(
    RECORD_KINDS.map((kind) => [
      kind,
      fetched[kind]?.filter(
        ({ id, companyId }) => companyId === company.id && !tables[kind].has(id),
      ),
    ]),
  );
}

// Written without Immer, whose drafts and freezing would visit thousands of records per change.
export function cacheReducer(cache: Cache | null = null, action: UnknownAction): Cache | null {
  if (cacheReplaced.match(action)) return action.payload;
  if (!cache) return cache;
  if (changesReceived.match(action) && action.payload.revision >= cache.revision) {
    const { revision, changes } = action.payload;
    const company = keepingUnchanged(cache.company, changes.company ?? cache.company);
    const tables = withChanges(cache.tables, changes);
    const isSame =
      revision === cache.revision && company === cache.company && tables === cache.tables;
    return isSame ? cache : { ...cache, revision, company, tables };
  }
  if (recordsFetched.match(action)) {
    return { ...cache, tables: withChanges(cache.tables, missingFrom(cache, action.payload)) };
  }
  return cache;
}

export function cacheFrom(head: Omit<Cache, 'tables'>, changeSets: ChangeSet[]): Cache {
  const { company, epoch, revision } = head;
  return { company, epoch, revision, tables: changeSets.reduce(withChanges, EMPTY_TABLES) };
}
