import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

// The list itself has the cards' colour, so that no hole opens while rows move. It is a card's
// ends that paint the page: around the corners, and between one card and the next.

const GAP = spacing.md;

export function CardTop({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.page }}>
      <View style={[styles.top, { backgroundColor: colors.card }]}>{children}</View>
    </View>
  );
}

export function CardBottom(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bottom, { borderColor: colors.page }]}>
      <View style={[styles.corners, { borderColor: colors.page }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: { paddingTop: spacing.md, borderBottomWidth: GAP },
  // An open frame, because the corners are taller than this slice and reach up beside the last row.
  corners: {
    position: 'absolute',
    left: -GAP,
    right: -GAP,
    bottom: -GAP,
    height: radii.card + GAP,
    borderWidth: GAP,
    borderTopWidth: 0,
    borderBottomLeftRadius: radii.card + GAP,
    borderBottomRightRadius: radii.card + GAP,
    pointerEvents: 'none',
  },
});
