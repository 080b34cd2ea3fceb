import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconDots from '@tabler/icons-react-native/IconDots';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Glyph } from '@/components/ui';
import { haptics } from '@/native/haptics';
import { cancelPressUnderDrag } from '@/native/pointer';
import { motion, spacing, useTheme } from '@/theme';

const ARMED_AT = 58;
const STOPS_AT = 88;
const RETURN_SPRING = motion.spring.swipe;
const tick = haptics.select;

interface Props {
  /** A row does not give in a direction that does nothing. */
  onRight: (() => void) | undefined;
  onLeft: (() => void) | undefined;
  children: ReactNode;
}

/** Always springs back, so a recycled row never shows another task's half-made swipe. */
export function SwipeActions({ onRight, onLeft, children }: Props): ReactNode {
  const { colors } = useTheme();
  const [isAside, setAside] = useState(false);
  const offset = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const swipe = Gesture.Pan()
    .enabled(Boolean(onRight ?? onLeft))
    .activeOffsetX([-spacing.lg, spacing.lg])
    .failOffsetY([-spacing.md, spacing.md])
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
      scheduleOnRN(cancelPressUnderDrag);
      const action = translationX > 0 ? onRight : onLeft;
      if (action && isReleased && Math.abs(translationX) >= ARMED_AT) scheduleOnRN(action);
    });
  return (
    <View style={styles.track}>
      {isAside && (
        <View style={[StyleSheet.absoluteFill, styles.hints]}>
          <View style={[styles.hint, { backgroundColor: colors.successSoft }]}>
            <Glyph icon={IconCheck} color="success" />
          </View>
          <View style={[styles.hint, styles.end, { backgroundColor: colors.fill }]}>
            <Glyph icon={IconDots} />
          </View>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[isAside && { backgroundColor: colors.card }, shifted]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  hints: { flexDirection: 'row' },
  hint: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  end: { alignItems: 'flex-end' },
});
