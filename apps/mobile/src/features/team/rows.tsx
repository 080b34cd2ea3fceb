import { type Invite, type Member } from '@baton/domain';
import { type ReactNode } from 'react';

import { Avatar, ListRow } from '@/components/ui';
import { selectMe, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { groupCode } from '@/lib/groupCode';

export function InviteRow({ invite, onPress }: { invite: Invite; onPress: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <ListRow
      label={invite.email ?? groupCode(invite.code)}
      subtitle={t('team.expires', { date: format.date(invite.expiresAt) })}
      onPress={onPress}
    />
  );
}

export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }): ReactNode {
  const t = useT();
  const isMe = useAppSelector(selectMe).userId === member.userId;
  const name = member.displayName || t('team.unnamed');
  const role = t(`team.${member.role}`);
  return (
    <ListRow
      leading={<Avatar name={member.displayName} id={member.userId} />}
      label={isMe ? t('team.you', { name }) : name}
      subtitle={member.nickname ? t('team.alsoCalled', { role, nickname: member.nickname }) : role}
      onPress={onPress}
    />
  );
}
