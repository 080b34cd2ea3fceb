import { type AppStore, selectDeviceId, watch } from '@/data';
import { createLocalPush, type PushService } from '@/native/push';

/** The one place that chooses the push implementation. */
export function pushServiceFor(store: AppStore): PushService {
  return createLocalPush(selectDeviceId(store.getState()) ?? '', (listener) => {
    const listening = new AbortController();
    watch(
      store,
      (state) => state.device.arrived,
      listening.signal,
      (arrived, previous) => {
        if (arrived && previous !== undefined) listener(arrived);
      },
    );
    return () => listening.abort();
  });
}
