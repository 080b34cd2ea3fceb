import { router } from 'expo-router';
import { useEffect } from 'react';

import { selectIsCompanyLoaded, useAppSelector, useAppStore } from '@/data';
import { useT } from '@/i18n';
import { systemAlerts } from '@/native/push';

import { relayAlerts } from './relayAlerts';
import { usePermission } from './usePermission';

/** Connects the app to the system's notification centre. */
export function SystemAlertRelay(): null {
  const t = useT();
  const store = useAppStore();
  const [permission] = usePermission();
  const canNavigate = useAppSelector(selectIsCompanyLoaded);

  // Nothing can be scheduled without permission, so a new answer starts it over.
  useEffect(() => {
    const running = new AbortController();
    relayAlerts(store, t, running.signal);
    return () => running.abort();
  }, [store, t, permission]);

  useEffect(() => {
    if (canNavigate) return systemAlerts.onOpen((path) => router.navigate(path));
  }, [canNavigate]);

  return null;
}
