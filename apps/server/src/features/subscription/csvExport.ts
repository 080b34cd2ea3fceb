import { type ExportKind } from '@baton/domain';
import { stringify } from 'csv-stringify/sync';

import { type Database } from '../../db/database';
import { listRecords } from '../../db/records';

const FORMER_MEMBER = 'Former member';

type Cell = string | number | null | undefined;

async function rowsOf(db: Database, companyId: string, kind: ExportKind): Promise<Cell[][]> {
  const members = await listRecords(db, 'members', { companyId });
  const projects = await listRecords(db, 'projects', { companyId });
  const tasks = await listRecords(db, 'tasks', { companyId });
  const people = new Map(members.map(({ userId, displayName }) => [userId, displayName]));
  const projectNames = new Map(projects.map(({ id, name }) => [id, name]));
  const nameOf = (userId: string): string => people.get(userId) ?? FORMER_MEMBER;

  if (kind === 'tasks') {
    const header =
      'Id,Title,Project,Assignee,Creator,Status,Priority,Due,Repeats,Estimate (min),Created,Completed,Notes';
    const rows = tasks.map((task) => [
      task.id,
      task.title,
      projectNames.get(task.projectId),
      nameOf(task.assigneeId),
      nameOf(task.creatorId),
      task.status,
      task.priority,
      task.due?.time ? task.dueAt : task.due?.day,
      task.recurrenceRule,
      task.estimateMinutes,
      task.createdAt,
      task.completedAt,
      task.notes,
    ]);
    return [header.split(','), ...rows];
  }

  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  const entries = await listRecords(db, 'timeEntries', { companyId });
  const rows = entries.map(({ taskId, userId, startedAt, endedAt, minutes }) => {
    const task = tasksById.get(taskId);
    const project = task && projectNames.get(task.projectId);
    return [taskId, task?.title, project, nameOf(userId), startedAt, endedAt, minutes];
  });
  return [['Task id', 'Task', 'Project', 'Person', 'Started', 'Ended', 'Minutes'], ...rows];
}

/** The byte order mark makes a spreadsheet read UTF-8, and no cell can start a formula. */
export async function exportCsv(
  db: Database,
  companyId: string,
  kind: ExportKind,
): Promise<string> {
  return stringify(await rowsOf(db, companyId, kind), {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_string: true,
  });
}
