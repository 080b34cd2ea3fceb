import { type Task } from '@baton/domain';

import { amendEntries } from '../outbox/outbox';
import { updatedElsewhere } from '../outbox/outboxSlice';
import { selectWaitingEntries } from '../outbox/selectors';
import { selectDeviceId } from '../selectors';
import { type AppThunk } from '../state';

/** The edit will be sent on top of that version, and the person is told if it is not their own. */
export function rebaseEdit(entryId: string, newer: Task): AppThunk {
  return (dispatch, getState) => {
    const entry = selectWaitingEntries(getState()).find(({ id }) => id === entryId);
    // The change feed and the refusal may both bring that version.
    if (!entry || entry.baseUpdatedAt === newer.updatedAt) return;
    if (newer.updatedByDeviceId !== selectDeviceId(getState()))
      dispatch(updatedElsewhere(newer.title));
    dispatch(amendEntries([entry], { baseUpdatedAt: newer.updatedAt }));
  };
}

/** Finds the unsent edits under which a newer version of their task has arrived. */
export function rebaseOvertakenEdits(): AppThunk {
  return (dispatch, getState) => {
    for (const { id, write, baseUpdatedAt } of selectWaitingEntries(getState())) {
      const task = write.type === 'task.edit' && getState().cache?.tables.tasks.get(write.taskId);
      if (task && baseUpdatedAt && task.updatedAt > baseUpdatedAt) dispatch(rebaseEdit(id, task));
    }
  };
}
