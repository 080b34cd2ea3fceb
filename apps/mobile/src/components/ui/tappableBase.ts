import { StyleSheet, type ViewProps } from 'react-native';

import { sizes } from '@/theme';

export const PRESSED_OPACITY = 0.7;

export interface TappableProps extends ViewProps {
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
}

export const tappableStyles = StyleSheet.create({
  target: { minHeight: sizes.touch },
  disabled: { opacity: 0.4 },
});
