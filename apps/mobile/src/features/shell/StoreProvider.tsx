import { addNetworkStateListener } from 'expo-network';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { createAppStore, refresh, startSync } from '@/data';
import { deviceServices } from '@/native/device/deviceServices';

export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createAppStore(deviceServices));

  useEffect(() => {
    const running = new AbortController();
    startSync(store, deviceServices, running.signal);
    const subscriptions = [
      AppState.addEventListener(
        'change',
        (state) => state === 'active' && store.dispatch(refresh()),
      ),
      // Also when the network goes: the failed catch-up is what shows the app as offline.
      addNetworkStateListener(() => store.dispatch(refresh())),
    ];
    return () => {
      running.abort();
      for (const subscription of subscriptions) subscription.remove();
    };
  }, [store]);

  return <Provider store={store}>{children}</Provider>;
}
