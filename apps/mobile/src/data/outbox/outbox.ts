import { toInstant } from '@baton/domain';

import { newId } from '../ids';
import { keepingUnchanged } from '../keepingUnchanged';
import { selectTasks } from '../selectors';
import { type AppState, type AppThunk } from '../state';
import { outboxRead } from './outboxSlice';
import { type OutboxEntry, setAsideAmong, TEXT_FIELDS, type Write } from './writes';

// The disk is the truth and each entry has its own key, so two tabs never overwrite each other.
export function outboxKey(userId: string | undefined, entryId = ''): string {
  return `${userId}/${entryId}`;
}

function keyOf({ session }: AppState, entryId?: string): string {
  return outboxKey(session.current?.user.id, entryId);
}

/** Copies those entries from the disk into the store, in one update. The others stay as they are. */
function readEntries(ids: string[]): AppThunk {
  return (dispatch, getState, { outboxStorage }) => {
    if (ids.length === 0) return;
    const state = getState();
    const entries = new Map(state.outbox.entries.map((entry) => [entry.id, entry]));
    for (const id of ids) {
      const stored = outboxStorage.get(keyOf(state, id));
      if (stored) entries.set(id, keepingUnchanged(entries.get(id), JSON.parse(stored)));
      else entries.delete(id);
    }
    const inOrder = [...entries.values()].sort(
      (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1),
    );
    dispatch(outboxRead(inOrder));
  };
}

export function readOutbox(): AppThunk {
  return (dispatch, getState, { outboxStorage }) => {
    const prefix = keyOf(getState());
    const stored = outboxStorage.keys().filter((key) => key.startsWith(prefix));
    const known = getState().outbox.entries.map(({ id }) => id);
    dispatch(
      readEntries([...new Set([...known, ...stored.map((key) => key.slice(prefix.length))])]),
    );
  };
}

function textsUnder(write: Write, state: AppState): OutboxEntry['typedOver'] {
  if (write.type !== 'task.edit') return undefined;
  const fields = TEXT_FIELDS.filter((field) => write.changes[field] !== undefined);
  const shown = fields.length > 0 ? selectTasks(state).get(write.taskId) : undefined;
  return shown && Object.fromEntries(fields.map((field) => [field, shown[field]]));
}

/** Puts writes on disk, and only then shows and sends them. */
export function queueWrite(...writes: Write[]): AppThunk {
  return (dispatch, getState, { outboxStorage, now }) => {
    const state = getState();
    const firstPosition = Math.max(now(), (state.outbox.entries.at(-1)?.position ?? 0) + 1);
    const entries = writes.map((write, index): OutboxEntry => {
      const edited =
        write.type === 'task.edit' ? state.cache?.tables.tasks.get(write.taskId) : undefined;
      return {
        id: dispatch(newId()),
        position: firstPosition + index,
        companyId:
          write.type === 'profile.edit' ? null : (state.session.current?.companyId ?? null),
        madeAt: toInstant(now()),
        write,
        baseUpdatedAt: edited?.updatedAt,
        typedOver: textsUnder(write, state),
      };
    });
    try {
      for (const entry of entries) outboxStorage.set(keyOf(state, entry.id), JSON.stringify(entry));
    } finally {
      // A full disk may have taken only some, and those will be sent.
      dispatch(readEntries(entries.map(({ id }) => id)));
    }
  };
}

export function amendEntries(entries: OutboxEntry[], changes: Partial<OutboxEntry>): AppThunk {
  return (dispatch, getState, { outboxStorage }) => {
    for (const { id } of entries) {
      const key = keyOf(getState(), id);
      const stored = outboxStorage.get(key);
      if (stored) outboxStorage.set(key, JSON.stringify({ ...JSON.parse(stored), ...changes }));
    }
    dispatch(readEntries(entries.map(({ id }) => id)));
  };
}

export function removeEntries(entries: OutboxEntry[]): AppThunk {
  return (dispatch, getState, { outboxStorage }) => {
    for (const { id } of entries) outboxStorage.remove(keyOf(getState(), id));
    dispatch(readEntries(entries.map(({ id }) => id)));
  };
}

export function retryEntries(entries: OutboxEntry[]): AppThunk {
  return amendEntries(entries, { refusal: undefined });
}

/** Discards a refused write together with the writes that were waiting on it. */
export function discardEntry(entry: OutboxEntry): AppThunk {
  return (dispatch, getState) => {
    const others = getState().outbox.entries.filter(
      ({ id, refusal }) => id !== entry.id && !refusal,
    );
    dispatch(removeEntries(setAsideAmong([entry, ...others])));
  };
}
