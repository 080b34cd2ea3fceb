import {
  type Day,
  dayAt,
  daysBetween,
  dueSeenFrom,
  plusDays,
  type RiskLevel,
  type Risks,
  type Task,
} from '@baton/domain';

import { worstFirst } from '../riskOrder';

/** A bar narrower than this has its label beside it, if there is more room there. */
const LABEL_INSIDE_FROM = 150;
const LABEL_BESIDE_WIDTH = 280;

export interface Grid {
  firstDay: Day;
  dayCount: number;
  dayWidth: number;
  today: Day;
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

export function daysOf({ firstDay, dayCount }: Pick<Grid, 'firstDay' | 'dayCount'>): Day[] {
  return Array.from({ length: dayCount }, (_, index) => plusDays(firstDay, index));
}

export function showsToday({ firstDay, dayCount, today }: Grid): boolean {
  return firstDay <= today && today < plusDays(firstDay, dayCount);
}

function labelled({ left, right }: Span, width: number): Pick<Bar, 'label' | 'slot'> {
  const roomBeside = Math.max(left, width - right);
  if (right - left >= Math.min(LABEL_INSIDE_FROM, roomBeside))
    return { label: 'inside', slot: { left, right } };
  return width - right >= left
    ? { label: 'after', slot: { left, right: Math.min(width, right + LABEL_BESIDE_WIDTH) } }
    : { label: 'before', slot: { left: Math.max(0, left - LABEL_BESIDE_WIDTH), right } };
}

/** Whole columns from creation through the due day. Null when none of them is in the range. */
export function barOf(task: Task, level: RiskLevel, grid: Grid): Bar | null {
  const { firstDay, dayCount, dayWidth, timeZone } = grid;
  const due = dueSeenFrom(task, timeZone);
  if (!due) return null;
  const last = daysBetween(firstDay, due.day);
  const first = Math.min(last, daysBetween(firstDay, dayAt(Date.parse(task.createdAt), timeZone)));
  const isPinned = level === 'overdue' && showsToday(grid);
  if ((last < 0 || first >= dayCount) && !isPinned) return null;
  const visible = (column: number): number => Math.max(0, Math.min(dayCount - 1, column));
  const span = { left: visible(first) * dayWidth, right: (visible(last) + 1) * dayWidth };
  return {
    task,
    level,
    ...span,
    ...labelled(span, dayCount * dayWidth),
    isClippedLeft: first < 0,
    isClippedRight: last >= dayCount,
  };
}

/** The worst tasks are placed first, so folding the lower lanes away keeps the risks in sight. */
export function lanesOf(tasks: readonly Task[], risks: Risks, grid: Grid): Bar[][] {
  const lanes: Bar[][] = [];
  for (const task of worstFirst(tasks, risks)) {
    const bar = barOf(task, risks.get(task.id)?.level ?? 'fine', grid);
    if (!bar) continue;
    const isClear = ({ slot }: Bar): boolean =>
      slot.right <= bar.slot.left || bar.slot.right <= slot.left;
    const lane = lanes.find((bars) => bars.every(isClear));
    if (lane) lane.push(bar);
    else lanes.push([bar]);
  }
  return lanes;
}

export interface DuePeriod {
  firstDay: Day;
  minutes: number;
}

/** The estimates that fall due in each run of `daysEach` days. */
export function minutesDueIn(tasks: readonly Task[], grid: Grid, daysEach: number): DuePeriod[] {
  const periods = daysOf(grid)
    .filter((_, index) => index % daysEach === 0)
    .map((firstDay) => ({ firstDay, minutes: 0 }));
  for (const task of tasks) {
    const due = dueSeenFrom(task, grid.timeZone);
    const period = due && periods[Math.floor(daysBetween(grid.firstDay, due.day) / daysEach)];
    if (period) period.minutes += task.estimateMinutes ?? 0;
  }
  return periods;
}

/** Columns too narrow for a figure each are captioned by the week. */
export function daysPerCaption({ dayWidth }: Grid): number {
  return dayWidth >= 20 ? 1 : 7;
}
