import { type ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';

import { motion } from '@/theme';

export const MotionView = Animated.View;

export const cellMotion: Record<'glide' | 'appear', CSSStyle<ViewStyle>> = {
  glide: {
    transitionProperty: 'top',
    transitionDuration: motion.duration.regular,
    transitionTimingFunction: 'ease-out',
  },
  appear: { animationName: { from: { opacity: 0 } }, animationDuration: motion.duration.slow },
};
