import { type Icon } from '@tabler/icons-react-native';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '@/theme';

import { Glyph } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: Icon;
  label: string;
  variant?: 'plain' | 'card' | 'fill' | 'accent';
}

export function IconButton({ icon, label, variant = 'plain', style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, variant !== 'plain' && { backgroundColor: colors[variant] }, style]}
      {...rest}
    >
      <Glyph icon={icon} color={variant === 'accent' ? 'onAccent' : 'text'} />
    </Tappable>
  );
}

/** Holds a header's IconButtons. */
export function IconPill({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.pill, { backgroundColor: colors.fill }]}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pill: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.pill },
});
