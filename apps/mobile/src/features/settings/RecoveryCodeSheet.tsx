import { type ReactNode } from 'react';

import { Sheet } from '@/components/ui';
import { useT } from '@/i18n';

import { SecretCode } from './SecretCode';

export function RecoveryCodeSheet({
  code,
  onClose,
}: {
  code: string;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  return (
    <Sheet title={t('settings.recoveryCode')} onClose={onClose}>
      <SecretCode code={code} explanation={t('settings.recoveryText')} />
    </Sheet>
  );
}
