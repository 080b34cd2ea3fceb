import { type ReactNode } from 'react';

import { Button, Text } from '@/components/ui';
import { signIn, useAppDispatch, usePreference } from '@/data';
import { useT } from '@/i18n';
import { useAttempt } from '@/lib/useAttempt';
import { passDeviceLock } from '@/native/deviceLock';

import { FailureNotice } from './FailureNotice';

export function SignInButton(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const [keepsAccount] = usePreference('keepsAccount', false);
  const { run, isBusy, failure } = useAttempt();

  async function unlockAndSignIn(): Promise<void> {
    if (!keepsAccount || (await passDeviceLock(t('identity.unlock')))) await dispatch(signIn());
  }

  return (
    <>
      <FailureNotice failure={failure} />
      <Button
        testID="sign-in"
        label={t('identity.signIn')}
        busy={isBusy}
        onPress={() => run(unlockAndSignIn)}
      />
      <Text variant="detail" color="textMuted" centered>
        {t('identity.signInHint')}
      </Text>
    </>
  );
}
