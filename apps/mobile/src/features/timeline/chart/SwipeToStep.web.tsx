import { type ReactNode } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';

import { cancelPressUnderDrag } from '@/native/pointer/cancelPressUnderDrag';

import { stepAfter, SWIPE_STARTS_AT, type SwipeToStepProps } from './swipe';

/** Without the gesture handler, which would bring all of Reanimated into the script. */
export function SwipeToStep({ onStep, children }: SwipeToStepProps): ReactNode {
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
      Math.abs(dx) > SWIPE_STARTS_AT && Math.abs(dy) < SWIPE_STARTS_AT,
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: (_event, { dx }) => {
      cancelPressUnderDrag();
      stepAfter(dx, onStep);
    },
  });
  return (
    <View {...panHandlers} style={styles.area}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, touchAction: 'pan-y', userSelect: 'none' } });
