import { type Invite } from '@baton/domain';
import { type ReactNode } from 'react';

import { Button, Card, Sheet, Text, useConfirm, useErrorToast, useToast } from '@/components/ui';
import { useT } from '@/i18n';
import { groupCode } from '@/lib/groupCode';

import { useRevokeInviteMutation } from './teamApi';
import { useSendInvite } from './useSendInvite';

export function InviteSheet({
  invite,
  onClose,
}: {
  invite: Invite;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const toast = useToast();
  const toastError = useErrorToast();
  const confirm = useConfirm();
  const { share } = useSendInvite();
  const [revokeInvite, { isLoading }] = useRevokeInviteMutation();

  async function revoke(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('team.revokeQuestion'),
      message: t('team.revokeText'),
      confirmLabel: t('team.revoke'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await revokeInvite(invite.code);
    if (error) return toastError(error);
    onClose();
    toast({ message: t('team.revoked'), tone: 'success' });
  }

  return (
    <Sheet title={invite.email ?? t('team.invite')} onClose={onClose}>
      <Card>
        <Text variant="title" centered selectable tabular>
          {groupCode(invite.code)}
        </Text>
        <Text variant="detail" color="textMuted" centered selectable>
          {invite.url}
        </Text>
      </Card>
      <Button label={t('team.shareAgain')} onPress={() => share(invite)} />
      <Button label={t('team.revokeInvite')} variant="danger" busy={isLoading} onPress={revoke} />
    </Sheet>
  );
}
