import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

/** From the top of the dock to the top of the home bar. */
export const DOCK_INSET = sizes.dock + spacing.md;

/** What a tab screen leaves free under its content, for the capture field and the dock. */
const TAB_BOTTOM_INSET = DOCK_INSET + spacing.sm + sizes.captureField + spacing.lg;

export function useBottomInset(isTab: boolean): number {
  return useSafeAreaInsets().bottom + (isTab ? TAB_BOTTOM_INSET : spacing.xl);
}
