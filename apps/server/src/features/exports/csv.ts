import { type ExportKind, type Instant, pickLanguage, type User, wallClockAt } from '@baton/domain';
import { stringify } from 'csv-stringify/sync';

import { type Database } from '../../db/database';
import { listRecords } from '../../db/records';

const FORMER_MEMBER = 'Former member';

type Cell = string | number | null | undefined;

interface Wording {
  person: (userId: string) => Cell;
  project: (projectId: string) => Cell;
  localTime: (instant: Instant | null) => Cell;
}

type RowReader = (db: Database, companyId: string, wording: Wording) => Promise<Cell[][]>;

/** Turns ids and instants into what a person reads. */
async function readWording(db: Database, companyId: string, timeZone: string): Promise<Wording> {
  const members = await listRecords(db, 'members', { companyId });
  const projects = await listRecords(db, 'projects', { companyId });
  const people = new Map(members.map(({ userId, displayName }) => [userId, displayName]));
  const projectNames = new Map(projects.map(({ id, name }) => [id, name]));
  return {
    person: (userId) => people.get(userId) ?? FORMER_MEMBER,
    project: (projectId) => projectNames.get(projectId),
    // A spreadsheet reads this form as a date, and an ISO instant only as text.
    localTime(instant) {
      const clock = instant && wallClockAt(Date.parse(instant), timeZone);
      return clock && `${clock.day} ${clock.time}`;
    },
  };
}

const taskRows: RowReader = async (db, companyId, { person, project, localTime }) => {
  const header =
    'Id,Title,Project,Assignee,Creator,Status,Priority,Due,Repeats,Estimate (min),Created,Completed,Notes';
  const tasks = await listRecords(db, 'tasks', { companyId });
  tasks.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const rows = tasks.map((task) => [
    task.id,
    task.title,
    project(task.projectId),
    person(task.assigneeId),
    person(task.creatorId),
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
};

const timeEntryRows: RowReader = async (db, companyId, { person, project, localTime }) => {
  const entries = await db
    .selectFrom('timeEntries')
    .innerJoin('tasks', 'tasks.id', 'timeEntries.taskId')
    .select(['taskId', 'title', 'projectId', 'userId', 'startedAt', 'endedAt', 'minutes'])
    .where('timeEntries.companyId', '=', companyId)
    .orderBy('startedAt')
    .execute();
  const rows = entries.map((entry) => [
    entry.taskId,
    entry.title,
    project(entry.projectId),
    person(entry.userId),
    localTime(entry.startedAt),
    localTime(entry.endedAt),
    entry.minutes,
  ]);
  return [['Task id', 'Task', 'Project', 'Person', 'Started', 'Ended', 'Minutes'], ...rows];
};

const ROW_READERS: Record<ExportKind, RowReader> = {
  tasks: taskRows,
  'time-entries': timeEntryRows,
};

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
  const wording = await readWording(db, companyId, reader.timeZone);
  return stringify(await ROW_READERS[kind](db, companyId, wording), {
    delimiter: delimiterFor(reader.language),
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_string: true,
  });
}
