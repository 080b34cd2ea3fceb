import { toInstant } from '@baton/domain';

import { newId } from '../ids';
import { type AppState, type AppThunk } from '../state';
import { outboxRead } from './outboxSlice';
import { type OutboxEntry, setAsideAmong, type Write } from './writes';

// The disk is the truth and each entry has its own key, so two tabs never overwrite each other.
export function outboxKey(userId: string | undefined, entryId = ''): string {
  return `${userId}/${entryId}`;
}

function keyOf({ session }: AppState, entryId?: string): string {
  return outboxKey(session.current?.user.id, entryId);
}

export function readOutbox(): AppThunk<OutboxEntry[]> {
  return (dispatch, getState, { outboxStorage }) => {
    const prefix = keyOf(getState());
    const entries = outboxStorage
      .keys()
      .flatMap((key) => (key.startsWith(prefix) && outboxStorage.get(key)) || [])
      .map((stored) => JSON.parse(stored) as OutboxEntry)
      .sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
    dispatch(outboxRead(entries));
    return entries;
  };
}

/** Puts a write on disk, and only then shows and sends it. */
export function queueWrite(write: Write): AppThunk {
  return (dispatch, getState, { outboxStorage, now }) => {
    const state = getState();
    const edited =
      write.type === 'task.edit' ? state.cache?.tables.tasks.get(write.taskId) : undefined;
    const entry: OutboxEntry = {
      id: dispatch(newId()),
      position: Math.max(now(), (state.outbox.entries.at(-1)?.position ?? 0) + 1),
      companyId: write.type === 'profile.edit' ? null : (state.session.current?.companyId ?? null),
      madeAt: toInstant(now()),
      write,
      baseUpdatedAt: edited?.updatedAt,
    };
    outboxStorage.set(keyOf(state, entry.id), JSON.stringify(entry));
    dispatch(readOutbox());
  };
}

export function amendEntries(entries: OutboxEntry[], changes: Partial<OutboxEntry>): AppThunk {
  return (dispatch, getState, { outboxStorage }) => {
    if (entries.length === 0) return;
    for (const { id } of entries) {
      const key = keyOf(getState(), id);
      const stored = outboxStorage.get(key);
      if (stored) outboxStorage.set(key, JSON.stringify({ ...JSON.parse(stored), ...changes }));
    }
    dispatch(readOutbox());
  };
}

export function removeEntries(entries: OutboxEntry[]): AppThunk {
  return (dispatch, getState, { outboxStorage }) => {
    if (entries.length === 0) return;
    for (const { id } of entries) outboxStorage.remove(keyOf(getState(), id));
    dispatch(readOutbox());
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
