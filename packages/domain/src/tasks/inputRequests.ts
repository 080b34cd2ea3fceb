import { type InputRequest, type NewInputRequest } from '../schemas/activity';
import { type Task } from '../schemas/task';
import { type Author } from './author';
import { editedTask } from './editing';
import { isClosed } from './status';

interface RequestEffects {
  tasks: [Task];
  inputRequests: InputRequest[];
}

export function buildInputRequest(
  task: Task,
  input: NewInputRequest,
  author: Author,
): InputRequest {
  return {
    id: input.id,
    companyId: task.companyId,
    taskId: task.id,
    fromUserId: author.userId,
    toUserId: input.toUserId,
    question: input.question,
    answer: null,
    status: 'open',
    resumeStatus: null,
    createdAt: author.madeAt,
    answeredAt: null,
    settledAt: null,
  };
}

/** An answer parks the asker's own task as waiting; anyone else's task keeps its status. */
export function answerEffects(
  task: Task,
  request: InputRequest,
  answer: string,
  author: Author,
): RequestEffects {
  const parks =
    request.fromUserId === task.assigneeId && !isClosed(task) && task.status !== 'waiting';
  const answered: InputRequest = {
    ...request,
    answer,
    status: 'answered',
    answeredAt: author.madeAt,
    resumeStatus: parks ? task.status : null,
  };
  return {
    tasks: [parks ? editedTask(task, { status: 'waiting' }, author) : task],
    inputRequests: [answered],
  };
}

export function isUnsettledAnswerFor(request: InputRequest, userId: string): boolean {
  return request.fromUserId === userId && request.status === 'answered' && !request.settledAt;
}

export function settleAnswers(requests: InputRequest[], author: Author): InputRequest[] {
  return requests
    .filter((request) => isUnsettledAnswerFor(request, author.userId))
    .map((request) => ({ ...request, settledAt: author.madeAt }));
}

/** Continue: the asker has read the answers, and a task they parked resumes. */
export function continueEffects(
  task: Task,
  requests: InputRequest[],
  author: Author,
): RequestEffects {
  const settled = settleAnswers(requests, author);
  const status = settled.find((request) => request.resumeStatus)?.resumeStatus;
  const resumes = status && task.status === 'waiting';
  return { tasks: [resumes ? editedTask(task, { status }, author) : task], inputRequests: settled };
}

/** Undoes an answer: the question is open again, and a task that the answer parked resumes. */
export function retractEffects(task: Task, request: InputRequest, author: Author): RequestEffects {
  const status = task.status === 'waiting' && request.resumeStatus;
  return {
    tasks: [status ? editedTask(task, { status }, author) : task],
    inputRequests: [
      { ...request, answer: null, status: 'open', answeredAt: null, resumeStatus: null },
    ],
  };
}

/** The answer shows again, and a task that resumed with it and has not moved on is parked again. */
export function unsettleEffects(task: Task, request: InputRequest, author: Author): RequestEffects {
  const parks =
    task.status === request.resumeStatus &&
    task.statusChangedAt === request.settledAt &&
    task.assigneeId === author.userId;
  return {
    tasks: [parks ? editedTask(task, { status: 'waiting' }, author) : task],
    inputRequests: [{ ...request, settledAt: null }],
  };
}
