import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  assessCompany,
  assessWorkload,
  dayAt,
  dueSeenFrom,
  editedTask,
  firstFittingMove,
  fittingEstimate,
  handOverFixes,
  HOUR_MS,
  isClosed,
  isWorkingDay,
  plusDays,
  previewEdit,
  type RiskLevel,
  type Task,
  TASK_STATUSES,
  weekLoadOf,
  type Workloads,
} from '../index';
import { aMember, anAuthor, aTask, dueOn, NOW, PRAGUE } from '../testing/builders';

const RUNS = { seed: 4, numRuns: 80 };
const ZONES = [PRAGUE, 'America/Los_Angeles', 'Pacific/Auckland'];
const MEMBERS = ZONES.map((timeZone, index) => aMember(`person-${index}`, { timeZone }));

// An ordinary week, and the weeks of both of Europe's clock changes.
const companies = fc
  .record({
    monday: fc.constantFrom('2027-01-04', '2027-03-22', '2027-10-25'),
    hour: fc.nat(7 * 24),
    drafts: fc.array(
      fc.record({
        ahead: fc.option(fc.oneof(fc.integer({ min: -2, max: 4 }), fc.nat(32))),
        time: fc.constantFrom(null, null, '02:30', '16:30'),
        zone: fc.constantFrom(...ZONES),
        assigneeId: fc.constantFrom(...MEMBERS.map(({ userId }) => userId)),
        estimateMinutes: fc.constantFrom(null, 60, 240, 480, 960, 6000),
        status: fc.constantFrom(...TASK_STATUSES),
      }),
      { minLength: 4, maxLength: 16 },
    ),
  })
  .map(({ monday, hour, drafts }) => {
    const now = Date.parse(monday) + hour * HOUR_MS;
    const tasks = drafts.map(({ ahead, time, zone, ...fields }) =>
      aTask({
        ...fields,
        due: ahead === null ? null : dueOn(plusDays(dayAt(now, zone), ahead), time, zone),
      }),
    );
    return { now, tasks };
  });

function naiveLevel(task: Task, tasks: Task[], now: number): RiskLevel {
  if (!task.dueAt || isClosed(task)) return 'fine';
  const hoursLeft = (Date.parse(task.dueAt) - now) / HOUR_MS;
  if (hoursLeft < 0) return 'overdue';
  const load = tasks
    .filter((other) => other.assigneeId === task.assigneeId && !isClosed(other))
    .filter((other) => other.dueAt && Date.parse(other.dueAt) <= Date.parse(task.dueAt!))
    .reduce((sum, other) => sum + (other.estimateMinutes ?? 0), 0);
  const { timeZone } = MEMBERS.find(({ userId }) => userId === task.assigneeId)!;
  let capacity = 0;
  for (
    let day = dayAt(now, timeZone);
    day <= dueSeenFrom(task, timeZone)!.day;
    day = plusDays(day, 1)
  ) {
    if (isWorkingDay(day)) capacity += 480;
  }
  if (load <= capacity || hoursLeft > 28 * 24) return 'fine';
  return hoursLeft <= 48 ? 'overloaded' : 'tight';
}

const levelIn = (workloads: Workloads, task: Task) =>
  workloads.get(task.assigneeId)?.risks.get(task.id)?.level;
const levelsOf = (tasks: Task[], now = NOW) =>
  [...assessWorkload(tasks, PRAGUE, now).values()].map(({ level }) => level);
const hoursDue = (hours: number, day: string, assigneeId = 'petr') =>
  aTask({ estimateMinutes: hours * 60, due: dueOn(day), assigneeId });

describe('the risk engine', () => {
  it('equals a naive transcription of the rule', () => {
    fc.assert(
      fc.property(companies, ({ tasks, now }) => {
        const workloads = assessCompany(tasks, MEMBERS, now);
        expect(tasks.map((task) => levelIn(workloads, task))).toEqual(
          tasks.map((task) => (isClosed(task) ? undefined : naiveLevel(task, tasks, now))),
        );
      }),
      RUNS,
    );
  });

  it('counts ties against each other, and lets a load exactly at capacity pass', () => {
    const tasks = Array.from({ length: 5 }, () => hoursDue(4, '2027-01-07'));
    expect(levelsOf(tasks)).toEqual(Array(5).fill('overloaded'));
    expect(levelsOf(tasks.slice(1))).toEqual(Array(4).fill('fine'));
  });

  it('makes a deadline without a time overdue at midnight', () => {
    const tasks = [aTask({ due: dueOn('2027-01-06') })];
    expect(levelsOf(tasks, Date.parse('2027-01-06T23:59+01:00'))).toEqual(['fine']);
    expect(levelsOf(tasks, Date.parse('2027-01-07T00:00+01:00'))).toEqual(['overdue']);
  });

  it('gives a weekend no working time', () => {
    const saturday = Date.parse('2027-01-09T10:00+01:00');
    expect(levelsOf([hoursDue(1, '2027-01-10')], saturday)).toEqual(['overloaded']);
  });

  it("counts working days from the assignee's own today", () => {
    // Still Tuesday evening in Los Angeles, so Sam has a day more than Petr.
    const now = Date.parse('2027-01-06T06:00+01:00');
    const tasks = [hoursDue(12, '2027-01-06'), hoursDue(12, '2027-01-06', 'sam')];
    const members = [aMember('petr'), aMember('sam', { timeZone: 'America/Los_Angeles' })];
    const workloads = assessCompany(tasks, members, now);
    expect(tasks.map((task) => levelIn(workloads, task))).toEqual(['overloaded', 'fine']);
  });

  it('judges again only the people whose tasks changed', () => {
    const members = [aMember('petr'), aMember('eva')];
    const evas = hoursDue(2, '2027-01-07', 'eva');
    const before = assessCompany([evas], members, NOW);
    const after = assessCompany([evas, hoursDue(2, '2027-01-07')], members, NOW, before);
    expect(after.get('eva')).toBe(before.get('eva'));
    expect(after.get('petr')?.risks.size).toBe(1);
  });

  it('loads the week with overdue work and nothing from next week', () => {
    const tasks = [hoursDue(2, '2026-12-30'), hoursDue(3, '2027-01-10'), hoursDue(9, '2027-01-11')];
    const workload = assessCompany(tasks, [aMember('petr')], NOW).get('petr')!;
    expect(weekLoadOf(workload)).toMatchObject({ loadMinutes: 5 * 60, capacityMinutes: 24 * 60 });
  });

  it.each(['2027-01-09', '2027-01-10'])('looks at the coming week on %s, a weekend', (day) => {
    const tasks = [hoursDue(2, '2027-01-08'), hoursDue(3, '2027-01-15'), hoursDue(9, '2027-01-18')];
    const workloads = assessCompany(tasks, [aMember('petr')], Date.parse(`${day}T10:00:00Z`));
    expect(weekLoadOf(workloads.get('petr')!)).toMatchObject({
      lastDay: '2027-01-17',
      loadMinutes: 5 * 60,
      capacityMinutes: 40 * 60,
    });
  });
});

describe('fixes', () => {
  it('give exactly the promised result', () => {
    const severity = { fine: 0, tight: 1, overloaded: 2, overdue: 2 };
    let checked = 0;
    fc.assert(
      fc.property(companies, ({ tasks: all, now }) => {
        const tasks = all.filter((task) => !isClosed(task));
        const workloads = assessCompany(tasks, MEMBERS, now);
        const task = tasks.find((candidate) => levelIn(workloads, candidate) !== 'fine');
        if (!task) return;
        const assignee = workloads.get(task.assigneeId)!;
        const fixes = [
          ...handOverFixes(task, workloads),
          firstFittingMove(task, assignee, PRAGUE),
          fittingEstimate(task, assignee),
          previewEdit(task, { status: 'done' }, assignee),
        ];
        for (const fix of fixes.filter((offered) => offered !== null)) {
          const edited = tasks.map((each) =>
            each === task ? editedTask(task, fix.changes, anAuthor()) : each,
          );
          const idsThat = (direction: number) =>
            tasks
              .filter((each, index) => {
                const change =
                  severity[naiveLevel(edited[index]!, edited, now)] -
                  severity[naiveLevel(each, tasks, now)];
                return Math.sign(change) === direction;
              })
              .map(({ id }) => id);
          expect(new Set(fix.cleared)).toEqual(new Set(idsThat(-1)));
          expect(new Set(fix.worsened)).toEqual(new Set(idsThat(1)));
          checked++;
        }
      }),
      RUNS,
    );
    expect(checked).toBeGreaterThan(30);
  });

  it('offer the harmless hand-over first, and own up to the risk that another creates', () => {
    const stocktake = hoursDue(10, '2027-01-07');
    const evas = hoursDue(20, '2027-01-08', 'eva');
    const tasks = [stocktake, hoursDue(7, '2027-01-07'), evas, hoursDue(16, '2027-01-07', 'jan')];
    const members = ['petr', 'eva', 'jan', 'sam'].map((userId) => aMember(userId));
    expect(handOverFixes(stocktake, assessCompany(tasks, members, NOW))).toMatchObject([
      { changes: { assigneeId: 'sam' }, worsened: [] },
      { changes: { assigneeId: 'eva' }, worsened: [evas.id] },
    ]);
  });

  it.each([
    [9, 7 * 60],
    [12, undefined],
  ])('cut 10 hours beside %i others to what fits, but never by more than half', (others, cut) => {
    const task = hoursDue(10, '2027-01-07');
    const tasks = [task, hoursDue(others, '2027-01-07')];
    const petr = assessCompany(tasks, [aMember('petr')], NOW).get('petr')!;
    expect(fittingEstimate(task, petr)?.changes.estimateMinutes).toBe(cut);
  });

  it('move a task to the first working day that fits, at the same time', () => {
    const task = aTask({
      assigneeId: 'petr',
      estimateMinutes: 25 * 60,
      due: dueOn('2027-01-07', '16:30'),
    });
    const workload = assessCompany([task], [aMember('petr')], NOW).get('petr')!;
    expect(firstFittingMove(task, workload, PRAGUE)?.changes.due).toEqual(
      dueOn('2027-01-11', '16:30'),
    );
  });
});
