import { type PointerEvent, type ReactNode, useEffect, useRef, useState } from 'react';

import { useReducedMotion } from '@/native/motion/reducedMotion';
import { cancelPressUnderDrag } from '@/native/pointer/cancelPressUnderDrag';
import { motion, useTheme } from '@/theme';

import { SWIPE, type SwipeProps, SwipeTrack } from './SwipeTrack';

const RETURN_MS = motion.duration.regular;

/** Plain pointer events, because a gesture handler for each row is slow to set up in a browser. */
export function SwipeActions({ onRight, onLeft, children }: SwipeProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [pull, setPull] = useState<number | 'returning' | null>(null);
  const origin = useRef<{ x: number; y: number; isSwipe: boolean }>(null);

  useEffect(() => {
    if (pull !== 'returning') return;
    const timer = setTimeout(() => setPull(null), RETURN_MS);
    return () => clearTimeout(timer);
  }, [pull]);

  const press = ({ clientX: x, clientY: y, button, isPrimary }: PointerEvent): void => {
    if (isPrimary && button === 0 && (onRight ?? onLeft)) origin.current = { x, y, isSwipe: false };
  };
  const move = (event: PointerEvent): void => {
    const from = origin.current;
    if (!from || !event.isPrimary) return;
    const across = event.clientX - from.x;
    if (!from.isSwipe) {
      // A button that was let go outside the row sends it no pointerup.
      if (!event.buttons || Math.abs(event.clientY - from.y) > SWIPE.straysAt)
        origin.current = null;
      if (!origin.current || Math.abs(across) < SWIPE.startsAt) return;
      from.isSwipe = true;
      event.currentTarget.setPointerCapture(event.pointerId);
    }
    setPull(Math.max(onLeft ? -SWIPE.stopsAt : 0, Math.min(across, onRight ? SWIPE.stopsAt : 0)));
  };
  const end = ({ type, clientX, isPrimary }: PointerEvent): void => {
    const from = origin.current;
    if (!isPrimary) return;
    origin.current = null;
    if (!from?.isSwipe) return;
    setPull(isMotionReduced ? null : 'returning');
    cancelPressUnderDrag();
    const across = clientX - from.x;
    if (type === 'pointerup' && Math.abs(across) >= SWIPE.armedAt)
      (across > 0 ? onRight : onLeft)?.();
  };

  return (
    <SwipeTrack isAside={pull !== null}>
      <div
        onPointerDown={press}
        onPointerMove={move}
        onPointerUp={end}
        onPointerCancel={end}
        style={{
          position: 'relative',
          touchAction: 'pan-y',
          userSelect: 'none',
          WebkitUserSelect: 'none',
          ...(pull !== null && { backgroundColor: colors.card }),
          ...(typeof pull === 'number' && { transform: `translateX(${pull}px)` }),
          ...(pull === 'returning' && { transition: `transform ${RETURN_MS}ms ease-out` }),
        }}
      >
        {children}
      </div>
    </SwipeTrack>
  );
}
