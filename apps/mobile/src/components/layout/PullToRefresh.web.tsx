import { type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { useT } from '@/i18n';
import { floatingShadow, radii, spacing, useTheme } from '@/theme';

import { type PullToRefreshProps, useRefreshing } from './useRefreshing';

const ARMED_AT = 96;

const fingerOf = ({ nativeEvent }: GestureResponderEvent): number =>
  nativeEvent.touches[0]?.pageY ?? 0;

/** React Native's own control does nothing in a browser. This one wraps the list's scroll view. */
export function PullToRefresh({ onRefresh, children }: PullToRefreshProps): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const [isRefreshing, refresh] = useRefreshing(onRefresh);
  const [pulled, setPulled] = useState(0);
  const startY = useRef<number | null>(null);
  const progress = isRefreshing ? 1 : pulled / ARMED_AT;

  const start = (event: GestureResponderEvent): void => {
    const scrollView = (event.currentTarget as unknown as HTMLElement).firstElementChild;
    startY.current = scrollView?.scrollTop === 0 ? fingerOf(event) : null;
  };
  const move = (event: GestureResponderEvent): void => {
    if (startY.current !== null)
      setPulled(Math.max(0, Math.min(fingerOf(event) - startY.current, ARMED_AT)));
  };
  const release = (): void => {
    if (pulled === ARMED_AT) refresh();
    setPulled(0);
  };

  return (
    <View
      onTouchStart={start}
      onTouchMove={move}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
      style={styles.frame}
    >
      {children}
      {progress > 0 && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          animating={isRefreshing}
          hidesWhenStopped={false}
          color={colors.text}
          style={[
            styles.spinner,
            { backgroundColor: colors.raised, opacity: progress, top: progress * spacing.xl },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  spinner: {
    ...floatingShadow,
    position: 'absolute',
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
