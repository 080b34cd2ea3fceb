import { type AppState } from '../state';
import { type AppStore } from '../store';

/** Calls back at once and on each change of the selected value, until the signal aborts. */
export function watch<Value>(
  store: AppStore,
  select: (state: AppState) => Value,
  signal: AbortSignal,
  onValue: (value: Value, previous: Value | undefined) => void,
): void {
  let current = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const previous = current;
    current = select(store.getState());
    if (current !== previous && !signal.aborted) onValue(current, previous);
  });
  signal.addEventListener('abort', unsubscribe);
  onValue(current, undefined);
}

/** Starts work for each non-null selected value, and aborts it when the value changes. */
export function whileSelected(
  store: AppStore,
  select: (state: AppState) => string | null,
  signal: AbortSignal,
  start: (value: string, signal: AbortSignal) => void,
): void {
  let running: AbortController | undefined;
  signal.addEventListener('abort', () => running?.abort());
  watch(store, select, signal, (value) => {
    running?.abort();
    running = new AbortController();
    if (value !== null) start(value, running.signal);
  });
}
