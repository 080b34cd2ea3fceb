import { type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui';
import { useT } from '@/i18n';

/** Offered in a phone's browser, so that someone who has the app does not get a second account. */
export function OpenInApp({ code }: { code: string }): ReactNode {
  const t = useT();
  if (Platform.OS !== 'web' || !/Android|iPhone|iPad/.test(navigator.userAgent)) return null;
  return (
    <Button
      label={t('identity.openInApp')}
      variant="secondary"
      onPress={() => window.location.assign(`baton://join/${code}`)}
    />
  );
}
