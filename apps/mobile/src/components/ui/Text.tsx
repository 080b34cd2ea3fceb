import { type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, type TextVariant, typography, useTheme } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Digits of equal width, for counts and timers. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  tabular,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
