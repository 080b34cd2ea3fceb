import { HEADERS, type Task, type User } from '@baton/domain';
import { type AxiosResponse } from 'axios';

import { callServer, type Failure, type FailureCode } from '../http';
import { amendEntries, removeEntries } from '../outbox/outbox';
import { requestFor } from '../outbox/requests';
import { selectWaitingEntries } from '../outbox/selectors';
import { type OutboxEntry, taskIdOf, type Write } from '../outbox/writes';
import { selectCompanyId } from '../selectors';
import { userReceived } from '../session/sessionSlice';
import { type AppThunk } from '../state';
import { rebaseEdits } from './overtakenEdits';

const RETRYABLE_WRITE_FAILURES: FailureCode[] = [
  'offline',
  'rate_limited',
  'server_error',
  'storage_full',
  'unauthenticated',
];
const BOOKKEEPING: Write['type'][] = ['task.see', 'notification.read'];
const REMOVALS: Write['type'][] = [
  'task.delete',
  'request.withdraw',
  'attachment.remove',
  'member.remove',
];

function recordSuccess(entry: OutboxEntry, response: AxiosResponse): AppThunk {
  return (dispatch, getState) => {
    const { write } = entry;
    if (write.type === 'profile.edit') dispatch(userReceived(response.data as User));
    if (['task.create', 'task.capture', 'task.edit'].includes(write.type)) {
      const { id, updatedAt } = response.data as Task;
      const edits = selectWaitingEntries(getState()).filter(
        (other) => other.id !== entry.id && taskIdOf(other.write) === id,
      );
      dispatch(amendEntries(edits, { baseUpdatedAt: updatedAt }));
    }
    const storedInRevision = Number(response.headers[HEADERS.revision]);
    const isOnScreen = entry.companyId === selectCompanyId(getState());
    const awaitsCache = isOnScreen && storedInRevision > (getState().cache?.revision ?? 0);
    dispatch(awaitsCache ? amendEntries([entry], { storedInRevision }) : removeEntries([entry]));
  };
}

function recordRefusal(entry: OutboxEntry, { code, task }: Failure): AppThunk {
  return (dispatch) => {
    const { type } = entry.write;
    if (code === 'task_changed' && task) {
      dispatch(rebaseEdits(task));
    } else if (BOOKKEEPING.includes(type) || (code === 'not_found' && REMOVALS.includes(type))) {
      dispatch(removeEntries([entry]));
    } else {
      dispatch(amendEntries([entry], { refusal: code }));
    }
  };
}

/** Sends waiting writes one at a time, in order. Rejects on a failure that is worth a retry. */
export function sendOutbox(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    while (!signal.aborted) {
      const [entry, ...later] = selectWaitingEntries(getState());
      if (!entry) return;
      const [method, url, data] = requestFor(entry, later);
      const headers = { [HEADERS.idempotencyKey]: entry.id, [HEADERS.madeAt]: entry.madeAt };
      const company = getState().cache?.company;
      const outcome = await dispatch(callServer({ method, url, data, headers, signal })).then(
        (response) => recordSuccess(entry, response),
        (failure: Failure) => {
          if (!failure.code || RETRYABLE_WRITE_FAILURES.includes(failure.code)) throw failure;
          // A purchase that arrived meanwhile has already sent whatever was set aside for it.
          const mayHavePaid =
            failure.code === 'subscription_required' && company !== getState().cache?.company;
          return mayHavePaid ? null : recordRefusal(entry, failure);
        },
      );
      if (outcome && !signal.aborted) dispatch(outcome);
    }
  };
}
