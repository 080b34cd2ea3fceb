import { type Icon } from '@tabler/icons-react-native';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { haptics } from '@/native/haptics';
import { radii, sizes, spacing, type Tone, useTheme } from '@/theme';

import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: Icon;
  tone?: Tone;
  selected?: boolean;
  /** Without it the chip is a plain badge. */
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
  testID?: string;
}

export function Chip({
  label,
  icon,
  tone,
  selected,
  onPress,
  disabled,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  const ink = selected ? 'onAccent' : (tone ?? 'text');
  const ground = selected ? 'accent' : tone ? (`${tone}Soft` as const) : 'fill';
  const pill = (
    <View
      style={[styles.pill, { backgroundColor: colors[ground] }]}
      testID={onPress ? undefined : rest.testID}
    >
      {icon && <Glyph icon={icon} color={ink} size={sizes.iconSmall} />}
      <Text variant="chip" color={ink} numberOfLines={1} tabular style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Tappable
      {...rest}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={styles.target}
    >
      {pill}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minWidth: sizes.touch, maxWidth: '100%' },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
