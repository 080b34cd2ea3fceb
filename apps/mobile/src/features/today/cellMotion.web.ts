import { StyleSheet, View, type ViewStyle } from 'react-native';

import { motion } from '@/theme';

// A browser needs only a class name, where Reanimated would restyle every cell on every change.
export const MotionView = View;

export const cellMotion = StyleSheet.create({
  glide: {
    transitionProperty: 'top',
    transitionDuration: `${motion.duration.regular}ms`,
    transitionTimingFunction: 'ease-out',
  } as ViewStyle,
  appear: {
    animationKeyframes: [{ from: { opacity: 0 } }],
    animationDuration: `${motion.duration.slow}ms`,
  } as ViewStyle,
});
