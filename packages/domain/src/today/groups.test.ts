import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  groupToday,
  HOUR_MS,
  type InputRequest,
  isPastDue,
  plusDays,
  PRIORITIES,
  type Task,
  TASK_STATUSES,
  TODAY_GROUPS,
  type TodayViewer,
  toInstant,
} from '../index';
import { aRequest, aTask, dueOn, NOW, PRAGUE } from '../testing/builders';

const ALENA: TodayViewer = { userId: 'alena', now: NOW, timeZone: PRAGUE };

function groupsHolding(task: Task, requests: InputRequest[] = [], viewer = ALENA): string[] {
  const groups = groupToday([task], requests, viewer);
  return TODAY_GROUPS.filter((group) => groups[group].length > 0);
}

/** The written rules one by one, with Intl for the calendar. */
function byTheBook(
  task: Task,
  all: InputRequest[],
  { userId, now, timeZone }: TodayViewer,
): string[] {
  if (task.status === 'done' || task.status === 'cancelled') return [];
  const dayOf = (moment: number): string => new Date(moment).toLocaleDateString('sv', { timeZone });
  const requests = all.filter((request) => request.taskId === task.id);
  const mine = task.assigneeId === userId;
  const created = task.creatorId === userId;
  const active = task.status === 'open' || task.status === 'in_progress';
  const dueDay = task.due?.time && task.dueAt ? dayOf(Date.parse(task.dueAt)) : task.due?.day;
  const dueToday = dueDay !== undefined && dueDay <= dayOf(now);
  const askedMe = requests.some((r) => r.status === 'open' && r.toUserId === userId);
  const iAsked = requests.some(
    (r) => r.fromUserId === userId && (r.status === 'open' || !r.settledAt),
  );

  if (askedMe || (mine && task.status === 'needs_decision')) return ['needsDecision'];
  if (mine && ((active && dueToday) || task.priority === 'urgent')) return ['startNow'];
  if ((created && !mine) || (task.status === 'waiting' && (mine || created)) || iAsked)
    return ['waitingFor'];
  return mine && active ? ['canWait'] : [];
}

const person = fc.constantFrom('alena', 'petr', 'eva');
const zone = fc.constantFrom(PRAGUE, 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati');
// Prague's clocks change on 28 March.
const due = fc
  .tuple(fc.nat(4), fc.constantFrom(null, '00:00', '02:30', '23:59'), zone)
  .map(([days, time, timeZone]) => dueOn(plusDays('2027-03-26', days), time, timeZone));
const anyViewer = fc.record({
  userId: person,
  timeZone: zone,
  now: fc.nat(200).map((halfHours) => Date.parse('2027-03-26T00:00Z') + (halfHours * HOUR_MS) / 2),
});
const anyTask = fc.record({
  assigneeId: person,
  creatorId: person,
  status: fc.constantFrom(...TASK_STATUSES),
  priority: fc.constantFrom(...PRIORITIES),
  due: fc.option(due),
});
const anyRequest = fc
  .tuple(
    person,
    person,
    fc.constantFrom<Partial<InputRequest>[]>(
      {},
      { status: 'answered' },
      { status: 'answered', settledAt: toInstant(NOW) },
    ),
  )
  .filter(([from, to]) => from !== to)
  .map(([fromUserId, toUserId, stage]) => ({ fromUserId, toUserId, ...stage }));

describe('Today groups', () => {
  it('hold each task at most once, lose no open task of mine, and follow the written rules', () => {
    const anyWork = fc.array(fc.tuple(anyTask, fc.array(anyRequest, { maxLength: 3 })));
    const property = fc.property(anyWork, anyViewer, (work, viewer) => {
      const built = work.map(([fields, asked]) => {
        const task = aTask(fields);
        return { task, requests: asked.map((request) => aRequest(task, request)) };
      });
      const tasks = built.map(({ task }) => task);
      const requests = built.flatMap((one) => one.requests);
      const groups = groupToday(tasks, requests, viewer);
      for (const task of tasks) {
        const found = TODAY_GROUPS.flatMap((group) =>
          groups[group].filter((entry) => entry.task === task).map(() => group),
        );
        expect(found).toEqual(byTheBook(task, requests, viewer));
        const isOpen = task.status !== 'done' && task.status !== 'cancelled';
        if (isOpen && task.assigneeId === viewer.userId) expect(found).toHaveLength(1);
      }
    });
    fc.assert(property, { seed: 3, numRuns: 200 });
  });

  it('keep a task due today in Start now as it turns overdue at midnight', () => {
    const task = aTask({ due: dueOn('2027-01-06') });
    const at = (time: string): [string[], boolean] => {
      const now = Date.parse(`${time}+01:00`);
      return [groupsHolding(task, [], { ...ALENA, now }), isPastDue(task, now)];
    };
    expect(at('2027-01-06T23:59')).toEqual([['startNow'], false]);
    expect(at('2027-01-07T00:00')).toEqual([['startNow'], true]);
  });

  it("move Thursday's task up at the viewer's own midnight", () => {
    const task = aTask({ due: dueOn('2027-01-07') });
    const midnight = { ...ALENA, now: Date.parse('2027-01-07T00:00+01:00') };
    expect(groupsHolding(task)).toEqual(['canWait']);
    expect(groupsHolding(task, [], midnight)).toEqual(['startNow']);
    expect(groupsHolding(task, [], { ...midnight, timeZone: 'America/Los_Angeles' })).toEqual([
      'canWait',
    ]);
  });

  it('show an answer on my urgent task without moving it out of Start now', () => {
    const task = aTask({ priority: 'urgent', status: 'waiting' });
    const request = aRequest(task, { status: 'answered', answer: 'Yes' });
    expect(groupToday([task], [aRequest(task), request], ALENA).startNow).toEqual([
      { task, request },
    ]);
  });
});
