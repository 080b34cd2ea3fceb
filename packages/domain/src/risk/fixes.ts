import { type Task, type TaskChanges } from '../schemas/task';
import { isWorkingDay, nextWorkingDay, plusDays } from '../time/days';
import { dueAtOf, dueMovedTo, dueSeenFrom } from '../time/deadlines';
import { dayAt } from '../time/zones';
import { assessWorkload, FORECAST_DAYS, isAtRisk, isFlagged, type Risk } from './assess';
import { type Workload, type Workloads } from './workloads';

export interface Fix {
  changes: TaskChanges;
  /** Ids of the tasks that stop being at risk, or go from tight to fine. */
  cleared: string[];
  /** Ids of the tasks that become at risk, or go from fine to tight. */
  worsened: string[];
  /** The task's own risk afterwards. */
  risk: Risk;
}

const severityOf = (risk: Risk | undefined): number =>
  Number(isFlagged(risk)) + Number(isAtRisk(risk));

/** What an edit would do, found by running the engine on the people it touches. */
export function previewFix(task: Task, changes: TaskChanges, workloads: Workloads): Fix | null {
  const edited = { ...task, ...changes };
  if (changes.due !== undefined) edited.dueAt = dueAtOf(changes.due);
  const cleared: string[] = [];
  const worsened: string[] = [];
  let ownRisk: Risk | undefined;
  for (const userId of new Set([task.assigneeId, edited.assigneeId])) {
    const workload = workloads.get(userId);
    if (!workload) return null;
    const tasks = workload.tasks.filter(({ id }) => id !== task.id);
    if (userId === edited.assigneeId) tasks.push(edited);
    for (const [id, risk] of assessWorkload(tasks, workload.member.timeZone, workload.now)) {
      const before = (id === task.id ? workloads.get(task.assigneeId) : workload)?.risks.get(id);
      if (id === task.id) ownRisk = risk;
      if (severityOf(risk) < severityOf(before)) cleared.push(id);
      if (severityOf(risk) > severityOf(before)) worsened.push(id);
    }
  }
  return ownRisk ? { changes, cleared, worsened, risk: ownRisk } : null;
}

/** The working time still free before the deadline, after the fix. */
export function spareMinutesOf({ risk }: Fix): number {
  return risk.capacityMinutes - risk.loadMinutes;
}

/** Hand-overs that do more good than harm, the harmless and the roomiest first. */
export function handOverFixes(task: Task, workloads: Workloads): Fix[] {
  return [...workloads.keys()]
    .filter((userId) => userId !== task.assigneeId)
    .flatMap((assigneeId) => previewFix(task, { assigneeId }, workloads) ?? [])
    .filter(({ cleared, worsened }) => cleared.length > worsened.length)
    .sort(
      (a, b) =>
        a.worsened.length - b.worsened.length ||
        b.cleared.length - a.cleared.length ||
        spareMinutesOf(b) - spareMinutesOf(a),
    );
}

/** The first later working day by which the task fits and endangers nothing else. */
export function firstFittingMove(task: Task, workload: Workload, viewerZone: string): Fix | null {
  const due = dueSeenFrom(task, viewerZone);
  if (!due) return null;
  const today = dayAt(workload.now, viewerZone);
  const lastDay = plusDays(today, 3 * FORECAST_DAYS);
  const workloads = new Map([[task.assigneeId, workload]]);
  let day = due.day < today ? today : plusDays(due.day, 1);
  if (!isWorkingDay(day)) day = nextWorkingDay(day);
  for (; day <= lastDay; day = nextWorkingDay(day)) {
    const fix = previewFix(task, { due: dueMovedTo(task, day, viewerZone) }, workloads);
    if (fix?.risk.level === 'fine' && spareMinutesOf(fix) >= 0 && fix.worsened.length === 0) {
      return fix;
    }
  }
  return null;
}
