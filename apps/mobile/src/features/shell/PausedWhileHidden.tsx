import { type ReactNode, useMemo } from 'react';
import { Provider } from 'react-redux';

import { type AppStore, useAppStore } from '@/data';

interface Props {
  navigation: {
    isFocused(): boolean;
    addListener(event: 'focus', listener: () => void): () => void;
  };
  children: ReactNode;
}

/** A screen that nobody sees hears of no changes, and catches up once when it shows again. */
export function PausedWhileHidden({ navigation, children }: Props): ReactNode {
  const store = useAppStore();
  const pausingStore = useMemo(
    (): AppStore => ({
      ...store,
      subscribe(listener) {
        const stops = [
          store.subscribe(() => navigation.isFocused() && listener()),
          navigation.addListener('focus', listener),
        ];
        return () => stops.forEach((stop) => stop());
      },
    }),
    [store, navigation],
  );
  return <Provider store={pausingStore}>{children}</Provider>;
}
