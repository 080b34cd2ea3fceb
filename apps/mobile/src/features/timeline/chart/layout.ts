import {
  type Day,
  dayAt,
  dayNumberOf,
  dueSeenFrom,
  isWorkingDay,
  mondayOf,
  plusDays,
  type RiskLevel,
  type Task,
  type Workload,
} from '@baton/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { worstFirst } from '../counts';

// Text cannot be measured before it is drawn, so a label's width is a generous guess.
const LETTER_WIDTH = 7.5;
const LABEL_EXTRAS = 64;
const NARROWEST_LABEL = 130;
const WIDEST_TITLE = 320;
/** Days after Monday. */
export const SATURDAY = 5;
const DAY_CAPTION_FITS_FROM = 18;
const FEWEST_LANES_SHOWN = 2;
const MOST_LANES_SHOWN = 4;
/** A few people share this many lanes before any of them folds. */
export const LANES_TO_SHARE = 12;

/** Whole weeks from a Monday, or from a Saturday. */
export interface Range {
  firstDay: Day;
  dayCount: number;
  today: Day;
}

export interface Grid extends Range {
  dayWidth: number;
  timeZone: string;
}

interface Span {
  left: number;
  right: number;
}

export interface Bar extends Span {
  task: Task;
  level: RiskLevel;
  isClippedLeft: boolean;
  isClippedRight: boolean;
  label: 'inside' | 'before' | 'after';
  /** The bar with its label: what takes a tap, and what no other bar in the lane may touch. */
  slot: Span;
}

/** Monday, or on a weekend its Saturday, so that even one week holds today and the work ahead. */
export function firstDayAround(today: Day): Day {
  return plusDays(mondayOf(today), isWorkingDay(today) ? 0 : SATURDAY);
}

export function columnOf(day: Day, { firstDay }: Range): number {
  return dayNumberOf(day) - dayNumberOf(firstDay);
}

/** Every day of the range, or the first of each run of `daysEach`. */
export function daysOf({ firstDay, dayCount }: Omit<Range, 'today'>, daysEach = 1): Day[] {
  const length = dayCount / daysEach;
  return Array.from({ length }, (_, index) => plusDays(firstDay, index * daysEach));
}

export function showsToday(range: Range): boolean {
  const column = columnOf(range.today, range);
  return column >= 0 && column < range.dayCount;
}

/** Columns too narrow for a figure each are captioned by the week. */
export function daysPerCaption({ dayWidth }: Grid): number {
  return dayWidth >= DAY_CAPTION_FITS_FROM ? 1 : 7;
}

/** A label goes inside its bar, unless it would be cut there and has more room beside it. */
function labelled(
  { title }: Task,
  level: RiskLevel,
  { left, right }: Span,
  width: number,
): Pick<Bar, 'label' | 'slot'> {
  const titleWidth = Math.min(WIDEST_TITLE, title.length * LETTER_WIDTH);
  const onOneLine = Math.max(NARROWEST_LABEL, titleWidth + LABEL_EXTRAS);
  // A late task needs its second line to say how late it is.
  const wrapped =
    level === 'overdue' ? onOneLine : Math.max(NARROWEST_LABEL, titleWidth / 2 + LABEL_EXTRAS);
  const roomAfter = width - right;
  if (right - left >= Math.min(wrapped, Math.max(left, roomAfter)))
    return { label: 'inside', slot: { left, right } };
  return roomAfter >= Math.min(onOneLine, left)
    ? { label: 'after', slot: { left, right: Math.min(width, right + onOneLine) } }
    : { label: 'before', slot: { left: Math.max(0, left - onOneLine), right } };
}

const createdOn = weakMapMemoize((task: Task, timeZone: string): Day =>
  dayAt(Date.parse(task.createdAt), timeZone),
);

/** Whole columns from creation through the due day. Null when none of them is in the range. */
export function barOf(task: Task, level: RiskLevel, grid: Grid): Bar | null {
  const { dayCount, dayWidth, timeZone } = grid;
  const due = dueSeenFrom(task, timeZone);
  if (!due) return null;
  const last = columnOf(due.day, grid);
  const first = Math.min(last, columnOf(createdOn(task, timeZone), grid));
  const isPinned = level === 'overdue' && showsToday(grid);
  if ((last < 0 || first >= dayCount) && !isPinned) return null;
  const visible = (column: number): number => Math.max(0, Math.min(dayCount - 1, column));
  const span = { left: visible(first) * dayWidth, right: (visible(last) + 1) * dayWidth };
  return {
    task,
    level,
    ...span,
    ...labelled(task, level, span, dayCount * dayWidth),
    isClippedLeft: first < 0,
    isClippedRight: last >= dayCount,
  };
}

/**
 * The worst tasks are placed first, so folding the lower lanes away keeps the risks in sight.
 * Bars beyond `mostLanes` are only counted, because each is tried against every lane.
 */
export function lanesOf(
  person: Workload,
  grid: Grid,
  mostLanes = Infinity,
): { lanes: Bar[][]; unplaced: number } {
  const lanes: Bar[][] = [];
  let unplaced = 0;
  for (const { task, level } of worstFirst([person], 'open')) {
    const bar = barOf(task, level, grid);
    if (!bar) continue;
    const isClear = ({ slot }: Bar): boolean =>
      slot.right <= bar.slot.left || bar.slot.right <= slot.left;
    const lane = lanes.find((bars) => bars.every(isClear));
    if (lane) lane.push(bar);
    else if (lanes.length < mostLanes) lanes.push([bar]);
    else unplaced += 1;
  }
  return { lanes, unplaced };
}

/**
 * A folded row grows with its risks, so that a calm colleague takes little of the screen, and with
 * the room that few `busyPeople` leave. One bar is never hidden, as its link would be nearly as tall.
 */
export function lanesShownFolded(lanes: Bar[][], busyPeople: number): number {
  const withRisks = lanes.filter((bars) => bars.some(({ level }) => level !== 'fine')).length;
  const share = Math.floor(LANES_TO_SHARE / busyPeople);
  const shown = Math.max(FEWEST_LANES_SHOWN, Math.min(MOST_LANES_SHOWN, withRisks), share);
  return lanes.slice(shown).flat().length === 1 ? shown + 1 : shown;
}

/** The estimates that fall due in each run of `daysEach` days. */
export function minutesDueIn(tasks: readonly Task[], grid: Grid, daysEach: number): number[] {
  const periods = Array<number>(grid.dayCount / daysEach).fill(0);
  for (const task of tasks) {
    const due = dueSeenFrom(task, grid.timeZone);
    const period = due ? Math.floor(columnOf(due.day, grid) / daysEach) : -1;
    const minutes = periods[period];
    if (minutes !== undefined) periods[period] = minutes + (task.estimateMinutes ?? 0);
  }
  return periods;
}
