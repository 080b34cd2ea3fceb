import { type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { stepAfter, SWIPE_STARTS_AT, type SwipeToStepProps } from './swipe';

export function SwipeToStep({ onStep, children }: SwipeToStepProps): ReactNode {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_STARTS_AT, SWIPE_STARTS_AT])
    .failOffsetY([-SWIPE_STARTS_AT, SWIPE_STARTS_AT])
    .onEnd(({ translationX }) => stepAfter(translationX, onStep));
  return <GestureDetector gesture={swipe}>{children}</GestureDetector>;
}
