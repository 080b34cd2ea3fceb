import { type TaskChanges } from '@baton/domain';

import { type OutboxEntry } from './writes';

type Request = [method: string, url: string, data?: object];

function editsOf(taskId: string, entries: OutboxEntry[]): TaskChanges {
  return entries.reduce<TaskChanges>(
    (all, { write }) =>
      write.type === 'task.edit' && write.taskId === taskId ? { ...all, ...write.changes } : all,
    {},
  );
}

export function requestFor(entry: OutboxEntry, later: OutboxEntry[]): Request {
  const { write, baseUpdatedAt } = entry;
  const company = `/companies/${entry.companyId}`;
  switch (write.type) {
    case 'task.create':
      return ['POST', '/tasks', write.task];
    case 'task.capture': {
      // Left to their own edits: a status may make a successor, and a project may not exist yet.
      const { status, projectId, ...touched } = editsOf(write.capture.id, later);
      return ['POST', '/tasks/capture', { ...write.capture, touched }];
    }
    case 'task.edit':
      return ['PATCH', `/tasks/${write.taskId}`, { ...write.changes, baseUpdatedAt }];
    case 'task.delete':
      return ['DELETE', `/tasks/${write.taskId}`];
    case 'task.see':
      return ['POST', `/tasks/${write.taskId}/seen`, {}];
    case 'task.continue':
      return ['POST', `/tasks/${write.taskId}/continue`, {}];
    case 'task.remind':
      return ['POST', `/tasks/${write.taskId}/remind`, { userId: write.userId }];
    case 'request.ask':
      return ['POST', `/tasks/${write.taskId}/input-requests`, write.request];
    case 'request.answer':
      return ['POST', `/input-requests/${write.requestId}/answer`, { answer: write.answer }];
    case 'request.retract':
      return ['DELETE', `/input-requests/${write.requestId}/answer`];
    case 'request.unsettle':
      return ['DELETE', `/input-requests/${write.requestId}/settlement`];
    case 'request.withdraw':
      return ['DELETE', `/input-requests/${write.requestId}`];
    case 'comment.add':
      return ['POST', `/tasks/${write.taskId}/comments`, write.comment];
    case 'timer.start':
      return ['POST', `/tasks/${write.taskId}/time-entries`, write.entry];
    case 'timer.stop':
      return ['PATCH', `/time-entries/${write.entryId}`, { endedAt: write.endedAt }];
    case 'attachment.remove':
      return ['DELETE', `/attachments/${write.attachmentId}`];
    case 'plan.confirm':
      return ['PUT', '/dayplan', write.plan];
    case 'project.create':
      return ['POST', `${company}/projects`, write.project];
    case 'project.edit':
      return ['PATCH', `/projects/${write.projectId}`, write.changes];
    case 'member.edit':
      return ['PATCH', `${company}/members/${write.userId}`, write.changes];
    case 'member.remove':
      return ['DELETE', `${company}/members/${write.userId}`];
    case 'notification.read':
      return ['POST', `${company}/notifications/read`, { ids: write.ids }];
    case 'profile.edit':
      return ['PATCH', '/me', write.changes];
  }
}
