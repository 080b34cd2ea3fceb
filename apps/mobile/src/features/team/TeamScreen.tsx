import { isAdmin, type Member } from '@baton/domain';
import { FlashList } from '@shopify/flash-list';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, useBottomInset } from '@/components/layout';
import { Avatar, EmptyState, GroupCell, ListRow, Text } from '@/components/ui';
import { selectCompany, selectMe, selectMembers, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { InviteActions } from './InviteActions';
import { MemberSheet } from './MemberSheet';
import { PendingInvites } from './PendingInvites';

const collator = new Intl.Collator();

export function TeamScreen(): ReactNode {
  const t = useT();
  const me = useAppSelector(selectMe);
  return (
    <Screen title={t('team.title')} back mode="list">
      {isAdmin(me) ? <Roster /> : <EmptyState icon={IconUsers} title={t('team.adminsOnly')} />}
    </Screen>
  );
}

function Roster(): ReactNode {
  const paddingBottom = useBottomInset(false);
  const members = useAppSelector(selectMembers);
  const [openUserId, setOpenUserId] = useState('');
  const opened = members.get(openUserId);
  const sorted = [...members.values()].sort((a, b) =>
    collator.compare(a.displayName, b.displayName),
  );
  return (
    <>
      <FlashList
        data={sorted}
        keyExtractor={({ userId }) => userId}
        ListHeaderComponent={RosterHeader}
        renderItem={({ item, index }) => (
          <GroupCell index={index} count={sorted.length}>
            <MemberRow member={item} onPress={() => setOpenUserId(item.userId)} />
          </GroupCell>
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
      {opened && <MemberSheet member={opened} onClose={() => setOpenUserId('')} />}
    </>
  );
}

function RosterHeader(): ReactNode {
  const t = useT();
  const { seatLimit } = useAppSelector(selectCompany);
  const used = useAppSelector(selectMembers).size;
  return (
    <View style={styles.header}>
      <InviteActions />
      <PendingInvites />
      <View style={styles.caption}>
        <Text role="heading" variant="section" color="textMuted">
          {t('team.members')}
        </Text>
        <Text variant="detail" color="textMuted">
          {seatLimit === null
            ? t('team.memberCount', { count: used })
            : t('team.seats', { used, count: seatLimit })}
        </Text>
      </View>
    </View>
  );
}

function MemberRow({ member, onPress }: { member: Member; onPress: () => void }): ReactNode {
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

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingVertical: spacing.sm },
  caption: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.xs },
});
