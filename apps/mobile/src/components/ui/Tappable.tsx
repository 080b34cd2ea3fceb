import { type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { motion, sizes } from '@/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: a button that is tall enough and shows the press. */
export function Tappable({ style, role = 'button', ...rest }: TappableProps): ReactNode {
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch },
  pressed: { opacity: 0.7, transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.4 },
});
