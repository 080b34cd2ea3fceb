import { assessCompany, plusDays, type Task } from '@baton/domain';
import { aMember, aTask, dueOn, NOW, PRAGUE } from '@baton/domain/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  barOf,
  firstDayAround,
  type Grid,
  lanesOf,
  lanesShownFolded,
  minutesDueIn,
} from './layout';

// One point per day, so a bar's edges read as columns.
const WEEK: Grid = {
  firstDay: '2027-01-04',
  dayCount: 7,
  dayWidth: 1,
  today: '2027-01-06',
  timeZone: PRAGUE,
};
const dueBy = (day: string) => aTask({ due: dueOn(day), estimateMinutes: 60 });
const alenaWith = (tasks: Task[]) => assessCompany(tasks, [aMember('alena')], NOW).get('alena')!;

it('includes the due day in a bar', () => {
  expect(barOf(dueBy('2027-01-06'), 'fine', WEEK)).toMatchObject({ left: 2, right: 3 });
  expect(barOf(dueBy('2027-01-08'), 'fine', WEEK)).toMatchObject({ left: 2, right: 5 });
});

it("keeps an overdue task on today's view, however long ago it was due", () => {
  expect(barOf(dueBy('2027-01-05'), 'overdue', WEEK)).toMatchObject({ left: 1, right: 2 });
  const old = dueBy('2026-11-02');
  expect(barOf(old, 'overdue', WEEK)).toMatchObject({ left: 0, right: 1, isClippedLeft: true });
  expect(barOf(old, 'overdue', { ...WEEK, firstDay: '2027-01-11' })).toBeNull();
});

it.each([
  ['2027-03-22', '2027-03-29'],
  ['2027-10-25', '2027-11-01'],
])('does not drift across the clock change in the week of %s', (firstDay, due) => {
  expect(barOf(dueBy(due), 'fine', { ...WEEK, firstDay, dayCount: 14 })?.right).toBe(8);
});

it('puts a deadline without a time on the same day in every zone', () => {
  const grid = { ...WEEK, timeZone: 'America/Los_Angeles' };
  expect(barOf(dueBy('2027-01-08'), 'fine', grid)?.right).toBe(5);
});

it('shows a deadline with a time on the day that it falls for the viewer', () => {
  const task = aTask({ due: dueOn('2027-01-08', '07:00') });
  expect(barOf(task, 'fine', { ...WEEK, timeZone: 'America/Los_Angeles' })?.right).toBe(4);
});

it('marks the ends at which a bar runs beyond the range', () => {
  const task = aTask({ createdAt: '2026-12-20T09:00:00.000Z', due: dueOn('2027-01-11') });
  expect(barOf(task, 'fine', WEEK)).toMatchObject({ isClippedLeft: true, isClippedRight: true });
  expect(barOf(task, 'fine', { ...WEEK, dayCount: 14 })?.isClippedRight).toBe(false);
});

it('keeps the risks in sight when a row is folded', () => {
  const days = ['2027-01-08', '2027-01-05', '2027-01-07', '2027-01-05', '2027-01-05'];
  const { lanes } = lanesOf(alenaWith(days.map(dueBy)), { ...WEEK, dayWidth: 40 });
  const shown = lanes.slice(0, lanesShownFolded(lanes, 12)).flat();
  expect(shown.map(({ level }) => level)).toEqual(['overdue', 'overdue', 'overdue']);
});

it.each([
  { bars: 7, people: 12, shown: 2 },
  { bars: 3, people: 12, shown: 3 },
  { bars: 9, people: 2, shown: 6 },
  { bars: 7, people: 2, shown: 7 },
])('shows $shown of $bars bars among $people busy people', ({ bars, people, shown }) => {
  const tasks = Array.from({ length: bars }, () => dueBy('2027-01-08'));
  const { lanes } = lanesOf(alenaWith(tasks), { ...WEEK, dayWidth: 40 });
  expect(lanesShownFolded(lanes, people)).toBe(shown);
});

it('starts on Monday, and on a weekend on its Saturday', () => {
  const days = ['2027-01-04', '2027-01-08', '2027-01-09', '2027-01-10'];
  expect(days.map(firstDayAround)).toEqual([
    '2027-01-04',
    '2027-01-04',
    '2027-01-09',
    '2027-01-09',
  ]);
});

it('adds up the estimates due on each day of the range', () => {
  const tasks = ['2027-01-03', '2027-01-05', '2027-01-05', '2027-01-11'].map(dueBy);
  expect(minutesDueIn(tasks, WEEK, 1)).toEqual([0, 120, 0, 0, 0, 0, 0]);
});

it('gives every bar a thumb-sized slot that overlaps no other in its lane', () => {
  const spans = fc.array(fc.tuple(fc.nat(6), fc.nat(35), fc.nat(60)), { maxLength: 25 });
  fc.assert(
    fc.property(
      spans,
      fc.constantFrom(7, 14, 28),
      fc.constantFrom(264, 814),
      (drafts, dayCount, width) => {
        const tasks = drafts.map(([created, due, letters]) =>
          aTask({
            title: 'x'.repeat(letters + 1),
            createdAt: `${plusDays(WEEK.firstDay, created)}T09:00:00.000Z`,
            due: dueOn(plusDays(WEEK.firstDay, due)),
          }),
        );
        const grid = { ...WEEK, dayCount, dayWidth: width / dayCount };
        const { lanes } = lanesOf(alenaWith(tasks), grid);
        expect(lanes.flat()).toHaveLength(tasks.length);
        expect(lanesOf(alenaWith(tasks), grid, 3)).toEqual({
          lanes: lanes.slice(0, 3),
          unplaced: lanes.slice(3).flat().length,
        });
        for (const lane of lanes) {
          const slots = lane.map(({ slot }) => slot).sort((a, b) => a.left - b.left);
          slots.forEach((slot, index) => {
            expect(slot.right - slot.left).toBeGreaterThanOrEqual(44);
            expect(slot.left).toBeGreaterThanOrEqual(slots[index - 1]?.right ?? 0);
          });
        }
      },
    ),
    { seed: 4, numRuns: 60 },
  );
});
