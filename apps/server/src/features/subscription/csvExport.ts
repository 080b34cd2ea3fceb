import { type ExportKind, type Instant, pickLanguage, type User, wallClockAt } from '@baton/domain';
import { stringify } from 'csv-stringify/sync';

import { type Database } from '../../db/database';
import { listRecords } from '../../db/records';

const FORMER_MEMBER = 'Former member';

type Cell = string | number | null | undefined;

async function rowsOf(
  db: Database,
  companyId: string,
  kind: ExportKind,
  timeZone: string,
): Promise<Cell[][]> {
  const members = await listRecords(db, 'members', { companyId });
  const projects = await listRecords(db, 'projects', { companyId });
  const tasks = await listRecords(db, 'tasks', { companyId });
  const people = new Map(members.map(({ userId, displayName }) => [userId, displayName]));
  const projectNames = new Map(projects.map(({ id, name }) => [id, name]));
  const nameOf = (userId: string): string => people.get(userId) ?? FORMER_MEMBER;
  // A spreadsheet reads this form as a date, and an ISO instant only as text.
  const localTime = (instant: Instant | null): Cell => {
    const clock = instant && wallClockAt(Date.parse(instant), timeZone);
    return clock && `${clock.day} ${clock.time}`;
  };

  if (kind === 'tasks') {
    const header =
      'Id,Title,Project,Assignee,Creator,Status,Priority,Due,Repeats,Estimate (min),Created,Completed,Notes';
    tasks.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
    const rows = tasks.map((task) => [
      task.id,
      task.title,
      projectNames.get(task.projectId),
      nameOf(task.assigneeId),
      nameOf(task.creatorId),
      task.status,
      task.priority,
      task.due?.time ? localTime(task.dueAt) : task.due?.day,
      task.recurrenceRule,
      task.estimateMinutes,
      localTime(task.createdAt),
      localTime(task.completedAt),
      task.notes,
    ]);
    return [header.split(','), ...rows];
  }

  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  const entries = await listRecords(db, 'timeEntries', { companyId });
  entries.sort((a, b) => a.startedAt.localeCompare(b.startedAt));
  const rows = entries.map(({ taskId, userId, startedAt, endedAt, minutes }) => {
    const task = tasksById.get(taskId);
    const project = task && projectNames.get(task.projectId);
    return [
      taskId,
      task?.title,
      project,
      nameOf(userId),
      localTime(startedAt),
      localTime(endedAt),
      minutes,
    ];
  });
  return [['Task id', 'Task', 'Project', 'Person', 'Started', 'Ended', 'Minutes'], ...rows];
}

/** Where the comma marks decimals, a spreadsheet splits columns at semicolons. */
function delimiterFor(language: string): string {
  return new Intl.NumberFormat(pickLanguage(language)).format(0.5).includes(',') ? ';' : ',';
}

/** The byte order mark makes a spreadsheet read UTF-8, and no cell can start a formula. */
export async function exportCsv(
  db: Database,
  companyId: string,
  kind: ExportKind,
  reader: Pick<User, 'language' | 'timeZone'>,
): Promise<string> {
  return stringify(await rowsOf(db, companyId, kind, reader.timeZone), {
    delimiter: delimiterFor(reader.language),
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_string: true,
  });
}
