import { useMemo } from 'react';

import { selectDeviceId, useAppSelector, useAppStore, watch } from '@/data';
import { createLocalPush, type PushService } from '@/native/push';

/** The one place that chooses the push implementation. */
export function usePushService(): PushService {
  const store = useAppStore();
  const deviceId = useAppSelector(selectDeviceId) ?? '';
  return useMemo(
    () =>
      createLocalPush(deviceId, (listener) => {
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
      }),
    [store, deviceId],
  );
}
