import { useEffect, useState } from 'react';
import { type ViewProps } from 'react-native';

/** Catching up goes on in the background and reports its own failures; this only answers the pull. */
const SPINNER_MS = 800;

/** The list adds `style` and `children`. */
export interface PullToRefreshProps extends Pick<ViewProps, 'style' | 'children'> {
  onRefresh: () => void;
}

export function useRefreshing(onRefresh: () => void): [isRefreshing: boolean, refresh: () => void] {
  const [isRefreshing, setRefreshing] = useState(false);
  useEffect(() => {
    if (!isRefreshing) return;
    const timer = setTimeout(() => setRefreshing(false), SPINNER_MS);
    return () => clearTimeout(timer);
  }, [isRefreshing]);
  const refresh = (): void => {
    setRefreshing(true);
    onRefresh();
  };
  return [isRefreshing, refresh];
}
