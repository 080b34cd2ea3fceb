import { useIsFocused } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

/** Under a card the router takes a page's layout away, and a list whose rows measure 0 mounts them all. */
export const STACK_PRESENTATION = 'transparentModal';

/** A covered page keeps its layout, and is neither drawn nor reached by the keyboard. */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.page, !useIsFocused() && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  covered: { contentVisibility: 'hidden' } as ViewStyle,
});
