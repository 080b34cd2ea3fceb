import { type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return <View {...rest} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
});
