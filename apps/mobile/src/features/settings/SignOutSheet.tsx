import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { Button, Group, ListRow, Notice, Sheet } from '@/components/ui';
import {
  selectCompanyId,
  selectUnsentCount,
  selectUser,
  signOut,
  useAppDispatch,
  useAppSelector,
  usePreference,
} from '@/data';
import { useT } from '@/i18n';
import { useAttempt } from '@/lib/useAttempt';

import { SecretCode } from './SecretCode';
import { useRecoveryCode } from './useRecoveryCode';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectUnsentCount);
  const wouldLoseWork = useAppSelector(
    (state) => selectCompanyId(state) !== null && !selectUser(state)?.hasRecoveryCode,
  );
  const recovery = useRecoveryCode();
  const { run, isBusy } = useAttempt();
  const [, setKeepsAccount] = usePreference('keepsAccount', false);
  // A browser is often shared, and has no lock to guard a kept account.
  const [forgetDevice, setForgetDevice] = useState(Platform.OS === 'web');
  const needsCodeFirst = forgetDevice && wouldLoseWork && !recovery.code;

  function leave(): Promise<void> {
    setKeepsAccount(!forgetDevice);
    return dispatch(signOut({ forgetDevice }));
  }

  return (
    <Sheet title={t('settings.signOut')} onClose={onClose}>
      {count > 0 && <Notice tone="warning" message={t('settings.unsent', { count })} />}
      {recovery.code ? (
        <SecretCode code={recovery.code} explanation={t('settings.recoveryText')} />
      ) : (
        <Group caption={t('settings.thisDevice')}>
          <ListRow
            label={t('settings.keepAccount')}
            subtitle={t('settings.keepText')}
            selected={!forgetDevice}
            onPress={() => setForgetDevice(false)}
          />
          <ListRow
            label={t('settings.forgetAccount')}
            subtitle={t('settings.forgetText')}
            selected={forgetDevice}
            onPress={() => setForgetDevice(true)}
          />
        </Group>
      )}
      {needsCodeFirst ? (
        <Button
          label={t('settings.getRecoveryCode')}
          busy={recovery.isBusy}
          onPress={recovery.make}
        />
      ) : (
        <Button
          label={t(recovery.code ? 'settings.savedSignOut' : 'settings.signOut')}
          busy={isBusy}
          onPress={() => run(leave)}
        />
      )}
    </Sheet>
  );
}
