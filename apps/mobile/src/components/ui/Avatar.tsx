import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { personHues, radii, useTheme } from '@/theme';

import { Text } from './Text';

interface Props {
  name: string;
  /** The user's id, which picks the hue, so that namesakes differ. */
  id?: string;
  size?: number;
}

export function Avatar({ name, id = name, size = 32 }: Props): ReactNode {
  const hues = personHues[useTheme().scheme];
  const hash = [...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: hues[hash % hues.length] },
      ]}
    >
      <Text
        variant="section"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size }}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
