import { type User } from '@baton/domain';
import IconKey from '@tabler/icons-react-native/IconKey';
import IconLogout from '@tabler/icons-react-native/IconLogout';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { type ReactNode, useState } from 'react';

import { Group, ListRow, useConfirm } from '@/components/ui';
import { useT } from '@/i18n';

import { RecoveryCodeSheet } from './RecoveryCodeSheet';
import { SignOutSheet } from './SignOutSheet';
import { useDeleteAccount } from './useDeleteAccount';
import { useRecoveryCode } from './useRecoveryCode';

export function AccountSection({ user }: { user: User }): ReactNode {
  const t = useT();
  const confirm = useConfirm();
  const recovery = useRecoveryCode();
  const { askAndDelete, isDeleting } = useDeleteAccount();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function makeRecoveryCode(): Promise<void> {
    const replace = {
      title: t('settings.replaceRecoveryQuestion'),
      message: t('settings.replaceRecoveryText'),
      confirmLabel: t('settings.replaceRecovery'),
    };
    if (!user.hasRecoveryCode || (await confirm(replace))) await recovery.make();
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
      {recovery.code && <RecoveryCodeSheet code={recovery.code} onClose={recovery.hide} />}
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
