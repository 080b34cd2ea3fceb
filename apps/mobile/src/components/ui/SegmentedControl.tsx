import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { haptics } from '@/native/haptics';
import { radii, spacing, useTheme } from '@/theme';

import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { colors, scheme } = useTheme();
  const thumb = { backgroundColor: scheme === 'dark' ? colors.fillStrong : colors.raised };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => (
        <Tappable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => {
            haptics.select();
            onChange(option.value);
          }}
          style={styles.segment}
        >
          <View style={[styles.thumb, option.value === value && thumb]}>
            <Text variant="chip" color={option.value === value ? 'text' : 'textMuted'} centered>
              {option.label}
            </Text>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill },
  segment: { flex: 1, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
