import { type Task } from '@baton/domain';

import { amendEntries } from '../outbox/outbox';
import { updatedElsewhere } from '../outbox/outboxSlice';
import { selectWaitingEntries } from '../outbox/selectors';
import { type OutboxEntry, TEXT_FIELDS, type TextField } from '../outbox/writes';
import { selectDeviceId } from '../selectors';
import { type AppThunk } from '../state';
import { keepReplacedText } from './replacedTexts';

/** Only the first edit of a field meets the newer text: the later ones replace the person's own. */
function replacesTextOf(newer: Task, field: TextField, edits: OutboxEntry[]): boolean {
  for (const { write, typedOver } of edits) {
    const typed = write.type === 'task.edit' ? write.changes[field] : undefined;
    if (typed !== undefined) return ![typed, typedOver?.[field], ''].includes(newer[field]);
  }
  return false;
}

/**
 * The task's unsent edits will be sent on top of that version. The person is told if it is not
 * their own, and any text that they replace is kept.
 */
export function rebaseEdits(newer: Task): AppThunk {
  return (dispatch, getState) => {
    const edits = selectWaitingEntries(getState()).filter(
      ({ write }) => write.type === 'task.edit' && write.taskId === newer.id,
    );
    // The change feed and the refusal may both bring that version.
    if (edits.every(({ baseUpdatedAt }) => baseUpdatedAt === newer.updatedAt)) return;
    // Parsing a captured sentence also changes the text, but is nobody's edit.
    const replaced = TEXT_FIELDS.filter(
      (field) => newer.updatedBy && replacesTextOf(newer, field, edits),
    );
    for (const field of replaced) dispatch(keepReplacedText(newer, field));
    if (replaced.length === 0 && newer.updatedByDeviceId !== selectDeviceId(getState()))
      dispatch(updatedElsewhere(newer.title));
    dispatch(amendEntries(edits, { baseUpdatedAt: newer.updatedAt }));
  };
}

/** Finds the unsent edits under which a newer version of their task has arrived. */
export function rebaseOvertakenEdits(): AppThunk {
  return (dispatch, getState) => {
    for (const { write, baseUpdatedAt } of selectWaitingEntries(getState())) {
      const task = write.type === 'task.edit' && getState().cache?.tables.tasks.get(write.taskId);
      if (task && baseUpdatedAt && task.updatedAt > baseUpdatedAt) dispatch(rebaseEdits(task));
    }
  };
}
