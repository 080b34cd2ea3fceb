import { type Task, type TaskChanges } from '../schemas/task';
import { nextWorkingDay, plusDays, workingDayFrom } from '../time/days';
import { dueAtOf, dueMovedTo, dueSeenFrom } from '../time/deadlines';
import { dayAt } from '../time/zones';
import { assessWorkload, FORECAST_DAYS, isAtRisk, isFlagged, type Risk } from './assess';
import { type Workload, type Workloads } from './workloads';

const SEARCHED_DAYS = 3 * FORECAST_DAYS;

interface Effect {
  /** Ids of the tasks that stop being at risk, or go from tight to fine. */
  cleared: string[];
  /** Ids of the tasks that become at risk, or go from fine to tight. */
  worsened: string[];
  /** The task's own risk afterwards. Undefined once it is closed. */
  risk: Risk | undefined;
}

export interface Fix extends Effect {
  changes: TaskChanges;
}

const severityOf = (risk: Risk | undefined): number =>
  Number(isFlagged(risk)) + Number(isAtRisk(risk));

/** Runs the engine on one person with `tasks`, which may include a changed or new `task`. */
function effectOn(person: Workload, tasks: Task[], task: Task, before: Risk | undefined): Effect {
  const risks = assessWorkload(tasks, person.member.timeZone, person.now);
  const effect: Effect = { cleared: [], worsened: [], risk: risks.get(task.id) };
  for (const { id } of tasks) {
    const change =
      severityOf(risks.get(id)) - severityOf(id === task.id ? before : person.risks.get(id));
    if (change < 0) effect.cleared.push(id);
    if (change > 0) effect.worsened.push(id);
  }
  return effect;
}

function othersOf({ tasks }: Workload, task: Task): Task[] {
  return tasks.filter(({ id }) => id !== task.id);
}

/** What an edit would do that leaves the task with its assignee. */
export function previewEdit(task: Task, changes: TaskChanges, assignee: Workload): Fix {
  const edited = { ...task, ...changes };
  if (changes.due !== undefined) edited.dueAt = dueAtOf(changes.due);
  const tasks = [...othersOf(assignee, task), edited];
  return { changes, ...effectOn(assignee, tasks, task, assignee.risks.get(task.id)) };
}

/** The working time still free before the task's deadline. Negative when it does not fit. */
export function spareMinutesOf(risk: Risk | undefined): number {
  return risk ? risk.capacityMinutes - risk.loadMinutes : 0;
}

/** What giving the task to each colleague would do, for better or worse. */
export function previewHandOvers(task: Task, giver: Workload, workloads: Workloads): Fix[] {
  const before = giver.risks.get(task.id);
  const relief = reliefOf(giver, task);
  return [...workloads.values()]
    .filter((taker) => taker !== giver)
    .map((taker): Fix => {
      const { cleared, worsened, risk } = effectOn(taker, [...taker.tasks, task], task, before);
      const changes = { assigneeId: taker.member.userId };
      return { changes, cleared: [...relief, ...cleared], worsened, risk };
    });
}

/** Ids of the other tasks whose risk is cleared once the person is rid of this one. */
function reliefOf(giver: Workload, task: Task): string[] {
  return effectOn(giver, othersOf(giver, task), task, undefined).cleared;
}

/** Hand-overs that do more good than harm: the harmless first, then the roomiest. */
export function handOverFixes(task: Task, workloads: Workloads): Fix[] {
  const giver = workloads.get(task.assigneeId);
  if (!giver) return [];
  // A late task is late for whoever takes it, so only what it frees up can count.
  if (giver.risks.get(task.id)?.level === 'overdue' && reliefOf(giver, task).length === 0)
    return [];
  return previewHandOvers(task, giver, workloads)
    .filter(({ cleared, worsened }) => cleared.length > worsened.length)
    .sort(
      (a, b) =>
        a.worsened.length - b.worsened.length ||
        b.cleared.length - a.cleared.length ||
        spareMinutesOf(b.risk) - spareMinutesOf(a.risk),
    );
}

/** The first later working day by which the task fits and endangers nothing else. */
export function firstFittingMove(task: Task, assignee: Workload, viewerZone: string): Fix | null {
  const due = dueSeenFrom(task, viewerZone);
  if (!due) return null;
  const today = dayAt(assignee.now, viewerZone);
  const lastDay = plusDays(today, SEARCHED_DAYS);
  let day = workingDayFrom(due.day < today ? today : plusDays(due.day, 1));
  for (; day <= lastDay; day = nextWorkingDay(day)) {
    const fix = previewEdit(task, { due: dueMovedTo(task, day, viewerZone) }, assignee);
    const fits = fix.risk?.level === 'fine' && spareMinutesOf(fix.risk) >= 0;
    if (fits && fix.worsened.length === 0) return fix;
  }
  return null;
}

/** The largest estimate that fits. Cutting more than half would only hide the risk. */
export function fittingEstimate(task: Task, assignee: Workload): Fix | null {
  const risk = assignee.risks.get(task.id);
  if (!task.estimateMinutes || !isFlagged(risk) || risk?.level === 'overdue') return null;
  const estimateMinutes = task.estimateMinutes + spareMinutesOf(risk);
  if (estimateMinutes < task.estimateMinutes / 2) return null;
  return previewEdit(task, { estimateMinutes }, assignee);
}
