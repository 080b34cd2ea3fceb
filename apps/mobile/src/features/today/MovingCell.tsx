import { createContext, type ReactNode, type Ref, use, useState } from 'react';
import { type View, type ViewProps } from 'react-native';

import { useReducedMotion } from '@/native/motion/reducedMotion';

import { cellMotion, MotionView } from './cellMotion';
import { type ListItem } from './listItems';
import { placeMark } from './readingOrder';

/** What the list shows now, and whether that has changed since it opened. */
export const ShownItems = createContext<{ items: ListItem[]; hasChanged: boolean }>({
  items: [],
  hasChanged: false,
});

/**
 * A list cell that glides to its item's new place, and fades in an item that a change brought.
 * Scrolling also hands a cell another item and another place, and that must move nothing.
 */
export function MovingCell({
  index,
  style,
  ...rest
}: ViewProps & { index: number; ref?: Ref<View> }): ReactNode {
  const { items, hasChanged } = use(ShownItems);
  const moves = !useReducedMotion();
  const key = items[index]?.key;
  const [held, setHeld] = useState({ items, key, glides: false, appears: hasChanged });
  if (held.key !== key) setHeld({ items, key, glides: false, appears: held.items !== items });
  else if (held.items !== items) setHeld({ ...held, items, glides: true });
  return (
    <MotionView
      {...rest}
      {...placeMark(index)}
      style={[style, moves && [held.glides && cellMotion.glide, held.appears && cellMotion.appear]]}
    />
  );
}
