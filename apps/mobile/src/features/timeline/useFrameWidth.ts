import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

const NARROW_BELOW = 340;
const WIDE_FROM = 760;

interface FrameWidth {
  /** Between the gutters. */
  width: number;
  isNarrow: boolean;
  isWide: boolean;
}

/** Worked out and not measured, so that the first frame is already the right one. */
export function useFrameWidth(): FrameWidth {
  const { left, right } = useSafeAreaInsets();
  const available = useWindowDimensions().width - left - right;
  const width = Math.min(available, sizes.wideColumn) - 2 * spacing.lg;
  return { width, isNarrow: width < NARROW_BELOW, isWide: width >= WIDE_FROM };
}
