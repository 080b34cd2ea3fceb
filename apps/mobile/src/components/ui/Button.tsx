import { type Icon } from '@tabler/icons-react-native';
import { type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { haptics } from '@/native/haptics';
import { type ColorName, radii, sizes, spacing, useTheme } from '@/theme';

import { Glyph } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const VARIANTS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'fill', ink: 'text' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  plain: { ground: null, ink: 'text' },
} satisfies Record<string, { ground: ColorName | null; ink: ColorName }>;

interface Props extends Omit<TappableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: Icon;
  /** Shows a spinner and takes no more presses. */
  busy?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  compact,
  disabled,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  const { ground, ink } = VARIANTS[variant];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={[
        styles.button,
        compact && styles.compact,
        ground && { backgroundColor: colors[ground] },
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Glyph icon={icon} color={ink} />
      )}
      <Text variant={compact ? 'chip' : 'label'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderCurve: 'continuous',
  },
  compact: { minHeight: sizes.touch, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
