import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

/** A Group's row for running text. */
export function Passage({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.passage}>{children}</View>;
}

const styles = StyleSheet.create({
  passage: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
