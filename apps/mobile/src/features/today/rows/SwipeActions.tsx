import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconDots from '@tabler/icons-react-native/IconDots';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Glyph } from '@/components/ui';
import { motion, spacing, useTheme } from '@/theme';

const ARMED_AT = 58;
const STOPS_AT = 88;
const RETURN_SPRING = motion.spring.swipe;

interface Props {
  /** How far the row is pulled aside. */
  offset: SharedValue<number>;
  enabled: boolean;
  onRight: () => void;
  onLeft: () => void;
  children: ReactNode;
}

/** Always springs back, so a recycled row never shows another task's half-made swipe. */
export function SwipeActions({ offset, enabled, onRight, onLeft, children }: Props): ReactNode {
  const { colors } = useTheme();
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const swipe = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX([-spacing.lg, spacing.lg])
    .failOffsetY([-spacing.md, spacing.md])
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(clamp(translationX, -STOPS_AT, STOPS_AT));
    })
    .onEnd(({ translationX }, isReleased) => {
      'worklet';
      offset.set(withSpring(0, RETURN_SPRING));
      if (isReleased && Math.abs(translationX) >= ARMED_AT)
        scheduleOnRN(translationX > 0 ? onRight : onLeft);
    });
  return (
    <View style={styles.track}>
      <View style={[StyleSheet.absoluteFill, styles.hints]}>
        <Glyph icon={IconCheck} color="success" />
        <Glyph icon={IconDots} color="textMuted" />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.card }, shifted]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  hints: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
});
