import { type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { motion } from '@/theme';

import { PRESSED_OPACITY, type TappableProps, tappableStyles } from './tappableBase';

export type { TappableProps };

/** The base of everything that can be pressed: a button that is tall enough and shows the press. */
export function Tappable({ style, role = 'button', ...rest }: TappableProps): ReactNode {
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [
        tappableStyles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && tappableStyles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY, transform: [{ scale: motion.pressedScale }] },
});
