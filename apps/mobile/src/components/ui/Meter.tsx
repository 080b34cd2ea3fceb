import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, useTheme } from '@/theme';

interface Props {
  label: string;
  value: number;
  max?: number;
  color?: ColorName;
}

export function Meter({ label, value, max = 1, color = 'accent' }: Props): ReactNode {
  const { colors } = useTheme();
  const percent = value > 0 ? Math.round(Math.min(1, value / max) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radii.pill } });
