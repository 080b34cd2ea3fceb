import { type User } from '@baton/domain';
import IconKey from '@tabler/icons-react-native/IconKey';
import IconLogout from '@tabler/icons-react-native/IconLogout';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { type ReactNode, useState } from 'react';

import { Group, ListRow, Sheet, useConfirm, useToast } from '@/components/ui';
import { failureCodeOf, signOut, useAppDispatch } from '@/data';
import { errorKey, useT } from '@/i18n';

import { useDeleteAccountMutation } from './accountApi';
import { SecretCode } from './SecretCode';
import { SignOutSheet } from './SignOutSheet';
import { useRecoveryCode } from './useRecoveryCode';

export function AccountSection({ user }: { user: User }): ReactNode {
  const t = useT();
  const toast = useToast();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const recovery = useRecoveryCode();
  const [deleteAccount, { isLoading: isDeleting }] = useDeleteAccountMutation();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function makeRecoveryCode(): Promise<void> {
    const replace = {
      title: t('settings.replaceRecoveryQuestion'),
      message: t('settings.replaceRecoveryText'),
      confirmLabel: t('settings.replaceRecovery'),
    };
    if (!user.hasRecoveryCode || (await confirm(replace))) await recovery.make();
  }

  async function askAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.deleteQuestion'),
      message: t('settings.deleteText'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteAccount(undefined);
    if (!error) return dispatch(signOut({ forgetDevice: true }));
    const reason = failureCodeOf(error) === 'last_admin' ? 'settings.lastAdmin' : errorKey(error);
    toast({ message: t(reason), tone: 'danger' });
  }

  return (
    <>
      <Group caption={t('settings.account')}>
        <ListRow
          icon={IconKey}
          label={t('settings.recoveryCode')}
          subtitle={t(user.hasRecoveryCode ? 'settings.recoveryMade' : 'settings.recoveryMissing')}
          disabled={recovery.isBusy}
          onPress={makeRecoveryCode}
        />
        <ListRow
          icon={IconLogout}
          label={t('settings.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          icon={IconTrash}
          label={t('settings.deleteAccount')}
          destructive
          disabled={isDeleting}
          onPress={askAndDelete}
        />
      </Group>
      {recovery.code && (
        <Sheet title={t('settings.recoveryCode')} onClose={recovery.hide}>
          <SecretCode code={recovery.code} explanation={t('settings.recoveryText')} />
        </Sheet>
      )}
      {isSigningOut && <SignOutSheet user={user} onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
