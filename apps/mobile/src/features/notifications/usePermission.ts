import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type PushPermission, systemAlerts } from '@/native/push';

/** Read again whenever the app returns from the system's dialog or settings. */
export function usePermission(): [PushPermission | undefined, (answer: PushPermission) => void] {
  const [permission, setPermission] = useState<PushPermission>();
  useEffect(() => {
    const read = (): void => void systemAlerts.readPermission().then(setPermission);
    const subscription = AppState.addEventListener('change', read);
    read();
    return () => subscription.remove();
  }, []);
  return [permission, setPermission];
}
