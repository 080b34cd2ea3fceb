import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconDots from '@tabler/icons-react-native/IconDots';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui';
import { spacing, useTheme } from '@/theme';

/** How far a finger travels sideways, unless it first strays up or down and so scrolls. */
export const SWIPE = { startsAt: spacing.lg, armedAt: 58, stopsAt: 88, straysAt: spacing.md };

export interface SwipeProps {
  /** A row does not give in a direction that does nothing. */
  onRight: (() => void) | undefined;
  onLeft: (() => void) | undefined;
  children: ReactNode;
}

/** What lies under a row that has been pulled aside. */
export function SwipeTrack({
  isAside,
  children,
}: {
  isAside: boolean;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.track}>
      {isAside && (
        <View style={[StyleSheet.absoluteFill, styles.hints]}>
          <View style={[styles.hint, { backgroundColor: colors.successSoft }]}>
            <Glyph icon={IconCheck} color="success" />
          </View>
          <View style={[styles.hint, styles.end, { backgroundColor: colors.fill }]}>
            <Glyph icon={IconDots} />
          </View>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  hints: { flexDirection: 'row' },
  hint: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  end: { alignItems: 'flex-end' },
});
