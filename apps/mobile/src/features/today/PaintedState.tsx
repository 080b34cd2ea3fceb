import { legacy_createStore as createStore, type UnknownAction } from '@reduxjs/toolkit';
import { createContext, type ReactNode, useEffect, useState } from 'react';
import { createSelectorHook, Provider, type ReactReduxContextValue } from 'react-redux';

import { type AppState, useAppStore } from '@/data';

const PaintedContext = createContext<ReactReduxContextValue | null>(null);

/** Reads the state one frame late, for slow answers that the paint of a tap need not wait for. */
export const usePaintedSelector = createSelectorHook(PaintedContext).withTypes<AppState>();

export function PaintedState({ children }: { children: ReactNode }): ReactNode {
  const store = useAppStore();
  // Any action makes it a copy of the app's store.
  const [painted] = useState(() => createStore<AppState, UnknownAction>(() => store.getState()));

  useEffect(() => {
    const copy = (): unknown => painted.dispatch({ type: 'painted' });
    copy();
    // A frame's callback runs before its paint, and a timer set from there runs after it.
    return store.subscribe(() => requestAnimationFrame(() => setTimeout(copy)));
  }, [store, painted]);

  return (
    <Provider store={painted} context={PaintedContext}>
      {children}
    </Provider>
  );
}
