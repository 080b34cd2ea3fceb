import { type Horizon, TODAY_GROUPS, type TodayEntry, type TodayGroup } from '@baton/domain';
import { shallowEqual } from 'react-redux';

export type SectionName = TodayGroup | 'finished';
type Heading =
  { kind: 'horizon'; horizon: Horizon } | { kind: 'person'; personId: string; count: number };
/** Rows that share a heading. */
export interface Run {
  heading?: Heading;
  entries: TodayEntry[];
  /** Those that show while the section is folded, if not simply its first. */
  pressing?: TodayEntry[];
  /** For entries that are not in order yet. It is called only if some of them show. */
  sort?: (entries: TodayEntry[]) => TodayEntry[];
}
export type Sections = Record<SectionName, Run[]>;

export type Fold = 'closed' | 'short' | 'full';
export type Folds = Record<SectionName, Fold>;

export const FIRST_FOLDS: Folds = {
  startNow: 'short',
  canWait: 'short',
  waitingFor: 'short',
  needsDecision: 'short',
  finished: 'closed',
};

export const SHORT_LENGTHS: Record<SectionName, number> = {
  startNow: 6,
  canWait: 3,
  waitingFor: 5,
  needsDecision: 5,
  finished: 5,
};

type Content =
  | { kind: 'top'; count: number; isOpen: boolean }
  | { kind: 'empty'; section: TodayGroup }
  | Heading
  | ({ kind: 'task' } & TodayEntry)
  | { kind: 'more'; hidden: number }
  | { kind: 'moveOverdue' }
  | { kind: 'bottom' };

/** A slice of a section's card. The cards are cut up so that the list can virtualise them. */
export type ListItem = Content & { key: string; section: SectionName };

function bodyOf(section: SectionName, runs: Run[], count: number, fold: Fold): ListItem[] {
  // "+1 more" would take the room of the row it hides.
  const isLong = count > SHORT_LENGTHS[section] + 1;
  const shown = isLong && fold === 'short' ? SHORT_LENGTHS[section] : count;
  const items: ListItem[] = [];
  let room = shown;
  for (const { heading, entries: all, pressing = all, sort } of runs) {
    const entries = shown < count ? pressing : all;
    if (room <= 0 || entries.length === 0) continue;
    if (heading) {
      const key = heading.kind === 'horizon' ? heading.horizon : heading.personId;
      items.push({ ...heading, key, section });
    }
    for (const entry of (sort?.(entries) ?? entries).slice(0, room))
      items.push({ kind: 'task', key: entry.task.id, section, ...entry });
    room -= entries.length;
  }
  if (isLong) items.push({ kind: 'more', key: `${section}/more`, section, hidden: count - shown });
  return items;
}

/** The four groups unless all are empty, then finished work if there is any. */
export function listItemsOf(sections: Sections, folds: Folds, hasOverdue: boolean): ListItem[] {
  const countOf = (section: SectionName): number =>
    sections[section].reduce((sum, { entries }) => sum + entries.length, 0);
  const shown: SectionName[] = TODAY_GROUPS.some(countOf) ? [...TODAY_GROUPS] : [];
  if (countOf('finished') > 0) shown.push('finished');

  return shown.flatMap((section) => {
    const count = countOf(section);
    const isOpen = folds[section] !== 'closed';
    const items = isOpen ? bodyOf(section, sections[section], count, folds[section]) : [];
    if (isOpen && count === 0 && section !== 'finished')
      items.push({ kind: 'empty', key: `${section}/empty`, section });
    if (isOpen && hasOverdue && section === 'startNow')
      items.push({ kind: 'moveOverdue', key: 'moveOverdue', section });
    return [
      { kind: 'top', key: `${section}/top`, section, count, isOpen },
      ...items,
      { kind: 'bottom', key: `${section}/bottom`, section },
    ];
  });
}

/** `next`, keeping each item that equals its namesake in `shown`, and the list itself if all do. */
export function keepingUnchangedItems(shown: ListItem[], next: ListItem[]): ListItem[] {
  const shownByKey = new Map(shown.map((item) => [item.key, item]));
  const items = next.map((item) => {
    const before = shownByKey.get(item.key);
    return before && shallowEqual(before, item) ? before : item;
  });
  return shallowEqual(shown, items) ? shown : items;
}
