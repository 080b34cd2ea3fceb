import { type ReactNode } from 'react';

export const SWIPE_STARTS_AT = 24;
const SWIPE_TURNS_AT = 60;

export interface SwipeToStepProps {
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
}

/** Pulling to the left brings in later days. */
export function stepAfter(pulled: number, onStep: SwipeToStepProps['onStep']): void {
  if (Math.abs(pulled) >= SWIPE_TURNS_AT) onStep(pulled < 0 ? 1 : -1);
}
