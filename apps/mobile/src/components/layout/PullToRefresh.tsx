import { type ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/theme';

import { type PullToRefreshProps, useRefreshing } from './useRefreshing';

/** For a list's `refreshControl`. */
export function PullToRefresh({ onRefresh, ...rest }: PullToRefreshProps): ReactNode {
  const { colors } = useTheme();
  const [isRefreshing, refresh] = useRefreshing(onRefresh);
  return (
    <RefreshControl
      {...rest}
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.textMuted}
      colors={[colors.text]}
      progressBackgroundColor={colors.raised}
    />
  );
}
