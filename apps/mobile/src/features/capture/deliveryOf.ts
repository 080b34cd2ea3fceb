import {
  type AppState,
  type AppStore,
  type OutboxEntry,
  selectIsOnline,
  selectSetAsideEntries,
  selectWaitingEntries,
  watch,
} from '@/data';

const PATIENCE_MS = 4000;

type Delivery = 'stored' | 'refused' | 'heldUp';

/** Nothing while the task is on its way. */
function selectDelivery(state: AppState, taskId: string): Delivery | undefined {
  const isAmong = (entries: OutboxEntry[]): boolean =>
    entries.some(({ write }) => write.type === 'task.create' && write.task.id === taskId);
  // Signing out empties the list, and leaves the task on disk.
  if (!state.session.current) return 'heldUp';
  if (isAmong(selectSetAsideEntries(state))) return 'refused';
  if (!isAmong(selectWaitingEntries(state))) return 'stored';
  return selectIsOnline(state) ? undefined : 'heldUp';
}

/** What first becomes of a task that has just been queued. */
export function deliveryOf(store: AppStore, taskId: string): Promise<Delivery> {
  const watching = new AbortController();
  const patience = setTimeout(() => watching.abort(), PATIENCE_MS);
  return new Promise((resolve) => {
    const select = (state: AppState): Delivery | undefined => selectDelivery(state, taskId);
    watching.signal.addEventListener('abort', () => {
      clearTimeout(patience);
      resolve(select(store.getState()) ?? 'heldUp');
    });
    watch(store, select, watching.signal, (delivery) => delivery && watching.abort());
  });
}
