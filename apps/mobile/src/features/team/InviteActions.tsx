import IconMail from '@tabler/icons-react-native/IconMail';
import IconShare2 from '@tabler/icons-react-native/IconShare2';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { SubscriptionRequired } from '@/components/subscription';
import { Group, ListRow, Notice, useErrorToast } from '@/components/ui';
import {
  selectCompany,
  selectIsExpired,
  selectIsOnline,
  selectMembers,
  useAppSelector,
} from '@/data';
import { useT } from '@/i18n';

import { EmailInviteSheet } from './EmailInviteSheet';
import { useCreateInviteMutation } from './teamApi';
import { useSendInvite } from './useSendInvite';

export function InviteActions(): ReactNode {
  const t = useT();
  const toastError = useErrorToast();
  const { share } = useSendInvite();
  const { id: companyId, seatLimit } = useAppSelector(selectCompany);
  const memberCount = useAppSelector(selectMembers).size;
  const isExpired = useAppSelector(selectIsExpired);
  const isOnline = useAppSelector(selectIsOnline);
  const [createInvite, { isLoading }] = useCreateInviteMutation();
  const [isAddressing, setIsAddressing] = useState(false);

  async function shareNewLink(): Promise<void> {
    const { data: invite, error } = await createInvite({ companyId });
    if (invite) await share(invite);
    else toastError(error);
  }

  if (isExpired) return <SubscriptionRequired />;
  return (
    <>
      {seatLimit !== null && memberCount >= seatLimit && (
        <Notice
          tone="warning"
          message={t('team.seatsFull')}
          action={{ label: t('team.addSeats'), onPress: () => router.push('/subscription') }}
        />
      )}
      <Group
        caption={t('team.invite')}
        footer={t(isOnline ? 'team.onePerson' : 'team.needsConnection')}
      >
        <ListRow
          icon={IconShare2}
          label={t('team.shareLink')}
          disabled={isLoading || !isOnline}
          onPress={shareNewLink}
        />
        <ListRow
          icon={IconMail}
          label={t('team.inviteByEmail')}
          disabled={!isOnline}
          onPress={() => setIsAddressing(true)}
        />
      </Group>
      {isAddressing && <EmailInviteSheet onClose={() => setIsAddressing(false)} />}
    </>
  );
}
