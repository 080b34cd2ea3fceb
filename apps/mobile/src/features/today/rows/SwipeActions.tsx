import { type ReactNode, useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { haptics } from '@/native/haptics';
import { motion, useTheme } from '@/theme';

import { SWIPE, type SwipeProps, SwipeTrack } from './SwipeTrack';

const { armedAt: ARMED_AT, stopsAt: STOPS_AT } = SWIPE;
const RETURN_SPRING = motion.spring.swipe;
const tick = haptics.select;

/** Always springs back, so a recycled row never shows another task's half-made swipe. */
export function SwipeActions({ onRight, onLeft, children }: SwipeProps): ReactNode {
  const { colors } = useTheme();
  const [isAside, setAside] = useState(false);
  const offset = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const swipe = Gesture.Pan()
    .enabled(Boolean(onRight ?? onLeft))
    .activeOffsetX([-SWIPE.startsAt, SWIPE.startsAt])
    .failOffsetY([-SWIPE.straysAt, SWIPE.straysAt])
    .onStart(() => {
      'worklet';
      scheduleOnRN(setAside, true);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      const next = clamp(translationX, onLeft ? -STOPS_AT : 0, onRight ? STOPS_AT : 0);
      if (Math.abs(next) >= ARMED_AT && Math.abs(offset.get()) < ARMED_AT) scheduleOnRN(tick);
      offset.set(next);
    })
    .onEnd(({ translationX }, isReleased) => {
      'worklet';
      offset.set(
        withSpring(0, RETURN_SPRING, (isBack) => {
          'worklet';
          if (isBack) scheduleOnRN(setAside, false);
        }),
      );
      const action = translationX > 0 ? onRight : onLeft;
      if (action && isReleased && Math.abs(translationX) >= ARMED_AT) scheduleOnRN(action);
    });
  return (
    <SwipeTrack isAside={isAside}>
      <GestureDetector gesture={swipe}>
        <Animated.View style={[isAside && { backgroundColor: colors.card }, shifted]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </SwipeTrack>
  );
}
