import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { haptics } from '@/native/haptics';
import { radii, useTheme } from '@/theme';

import { Tappable } from './Tappable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The switch alone; it goes in a ListRow's `trailing`. */
export function Toggle({ label, value, onChange, disabled }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        haptics.select();
        onChange(!value);
      }}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? colors.accent : colors.outline },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onAccent }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radii.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radii.pill },
});
