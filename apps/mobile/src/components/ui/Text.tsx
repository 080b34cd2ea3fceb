import { type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import {
  type ColorName,
  type Colors,
  palettes,
  type TextVariant,
  typography,
  useTheme,
} from '@/theme';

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
  const { scheme } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        variants[variant],
        inks[scheme][color],
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

function inksOf(colors: Colors): Record<string, TextStyle> {
  const entries = Object.entries(colors).map(([name, color]) => [name, { color }] as const);
  return StyleSheet.create(Object.fromEntries(entries));
}

// A browser gets these as classes, where plain objects would be converted again for every text.
const variants = StyleSheet.create(typography);
const inks = { light: inksOf(palettes.light), dark: inksOf(palettes.dark) };

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
