import { legacy_createStore as createStore, type UnknownAction } from '@reduxjs/toolkit';
import { createContext, type ReactNode, useEffect, useState } from 'react';
import { createSelectorHook, Provider, type ReactReduxContextValue } from 'react-redux';

import { type AppState, useAppStore } from '@/data';

/** Long enough for a tap to be painted, and mostly for the server to confirm it too. */
const LAG_MS = 100;

const PaintedContext = createContext<ReactReduxContextValue | null>(null);

/** Reads the state a moment late, for slow answers that the paint of a tap need not wait for. */
export const usePaintedSelector = createSelectorHook(PaintedContext).withTypes<AppState>();

export function PaintedState({ children }: { children: ReactNode }): ReactNode {
  const store = useAppStore();
  // Any action makes it a copy of the app's store.
  const [painted] = useState(() => createStore<AppState, UnknownAction>(() => store.getState()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const copy = (): void => {
      timer = undefined;
      painted.dispatch({ type: 'painted' });
    };
    copy();
    // Set from a frame, so that the time is counted from the paint.
    return store.subscribe(() => requestAnimationFrame(() => (timer ??= setTimeout(copy, LAG_MS))));
  }, [store, painted]);

  return (
    <Provider store={painted} context={PaintedContext}>
      {children}
    </Provider>
  );
}
