import { type InputRequest, type TimeEntry } from '../schemas/activity';
import { type ChangeSet } from '../schemas/changes';
import { type Task, type TaskChanges } from '../schemas/task';
import { type Author } from './author';
import { editedTask } from './editing';
import { settleAnswers } from './inputRequests';
import { successorOf } from './recurrence';
import { isClosed } from './status';
import { stoppedByClosing } from './timers';

/** What a change of status can touch besides the task. Other edits never read it. */
export interface TaskSurroundings {
  requests: InputRequest[];
  /** Everyone's running timers on the task. */
  timers: TimeEntry[];
  successor: Task | undefined;
  /** Whether the successor has a comment, question, file or time entry. */
  successorHasActivity: boolean;
}

/** Everything an edit changes, the edited task first. The app and the server both apply this. */
export function editEffects(
  task: Task,
  changes: TaskChanges,
  { requests, timers, successor, successorHasActivity }: TaskSurroundings,
  author: Author,
): ChangeSet & { tasks: [Task, ...Task[]] } {
  const edited = editedTask(task, changes, author);
  if (edited.status === task.status) return { tasks: [edited] };

  const next = edited.status === 'done' && !successor ? successorOf(edited, author) : null;
  const isReopened = task.status === 'done' && !isClosed(edited);
  // A deleted task's id can be used again, and must give no say over that task's successor.
  const isOwnSuccessor =
    successor?.companyId === task.companyId && successor.creatorId === task.creatorId;
  const isSuccessorStray =
    isReopened && isOwnSuccessor && successor.updatedBy === null && !successorHasActivity;
  return {
    tasks: next ? [edited, next] : [edited],
    inputRequests: settleAnswers(requests, author),
    timeEntries: isClosed(edited) ? timers.map((timer) => stoppedByClosing(timer, author)) : [],
    deleted: isSuccessorStray ? [{ kind: 'tasks', id: successor.id }] : [],
  };
}
