import { type FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

import { motion } from '@/theme';

export const placeMark = (place: number): object => ({ dataSet: { place } });

const placeOf = (cell: HTMLElement): number => Number(cell.dataset.place);
const hasFocus = (cell: HTMLElement): boolean => cell.contains(document.activeElement);

function cellsIn(scroller: HTMLElement | undefined): HTMLElement[] {
  return [...(scroller?.querySelectorAll<HTMLElement>('[data-place]') ?? [])].sort(
    (a, b) => placeOf(a) - placeOf(b),
  );
}

/** Works outwards from the focused cell, which would lose the focus if it moved. */
function putInOrder(cells: HTMLElement[]): void {
  const fixed = Math.max(0, cells.findIndex(hasFocus));
  cells.slice(fixed).reduce((previous, cell) => {
    if (previous.nextSibling !== cell) previous.after(cell);
    return cell;
  });
  cells.slice(0, fixed + 1).reduceRight((next, cell) => {
    if (next.previousSibling !== cell) next.before(cell);
    return cell;
  });
  // A moved cell would fade in again.
  for (const animation of cells.flatMap((cell) => cell.getAnimations())) animation.finish();
}

function focusNear(place: number, cells: HTMLElement[]): void {
  const below = cells.filter((cell) => placeOf(cell) >= place);
  const above = cells.filter((cell) => placeOf(cell) < place).reverse();
  const controls = [...below, ...above].flatMap((cell) => cell.querySelector('button') ?? []);
  controls[0]?.focus();
}

/**
 * The list places its cells anywhere, whatever their order in the page, and that order is what the
 * Tab key and screen readers follow (Shopify/flash-list#1955).
 * It also passes the keyboard's focus on from a row that leaves.
 */
export function useReadingOrder<Item>(list: RefObject<FlashListRef<Item> | null>): () => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const typedAt = useRef<number>(undefined);

  useEffect(() => {
    const note = ({ type }: Event): void => {
      const cell = type === 'keydown' && cellsIn(list.current?.getScrollableNode()).find(hasFocus);
      typedAt.current = cell ? placeOf(cell) : undefined;
    };
    const listening = new AbortController();
    for (const type of ['keydown', 'pointerdown'])
      addEventListener(type, note, { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, [list]);

  return () => {
    if (typedAt.current !== undefined && document.activeElement === document.body) {
      focusNear(typedAt.current, cellsIn(list.current?.getScrollableNode()));
      typedAt.current = undefined;
    }
    clearTimeout(timer.current);
    // Once the cells have stopped gliding.
    timer.current = setTimeout(() => {
      const cells = cellsIn(list.current?.getScrollableNode());
      if (cells.length > 0) putInOrder(cells);
    }, motion.duration.slow);
  };
}
