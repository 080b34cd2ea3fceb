import { type Invite, isInviteOpen, type Member } from '@baton/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/layout';
import { GroupCell, List, Text } from '@/components/ui';
import { selectCompany, selectInvites, selectMembers, selectNow, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { compareNames } from '@/lib/compareNames';
import { spacing } from '@/theme';

import { InviteActions } from './InviteActions';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';
import { InviteRow, MemberRow } from './rows';

interface Row {
  record: Invite | Member;
  /** Its place among the invites, or among the members. */
  index: number;
  count: number;
}

function rowsOf(records: Row['record'][]): Row[] {
  return records.map((record, index) => ({ record, index, count: records.length }));
}

/** Pending invites and members in one list, since a large company has hundreds of either. */
export function Roster(): ReactNode {
  const t = useT();
  const paddingBottom = useBottomInset(false);
  const now = useAppSelector(selectNow);
  const { seatLimit } = useAppSelector(selectCompany);
  const invites = [...useAppSelector(selectInvites).values()]
    .filter((invite) => isInviteOpen(invite, now))
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const members = [...useAppSelector(selectMembers).values()].sort((a, b) =>
    compareNames(a.displayName, b.displayName),
  );
  const [openId, setOpenId] = useState<string | null>(null);
  const openInvite = invites.find(({ id }) => id === openId);
  const openMember = members.find(({ id }) => id === openId);
  const close = (): void => setOpenId(null);
  const headcount =
    seatLimit === null
      ? t('team.memberCount', { count: members.length })
      : t('team.seats', { used: members.length, count: seatLimit });

  function renderRow({ item: { record, index, count } }: { item: Row }): ReactElement {
    const isInvite = 'code' in record;
    const open = (): void => setOpenId(record.id);
    return (
      <>
        {index === 0 && (
          <View style={styles.caption}>
            <Text role="heading" variant="section" color="textMuted">
              {t(isInvite ? 'team.pending' : 'team.members')}
            </Text>
            {!isInvite && (
              <Text variant="detail" color="textMuted">
                {headcount}
              </Text>
            )}
          </View>
        )}
        <GroupCell index={index} count={count}>
          {isInvite ? (
            <InviteRow invite={record} onPress={open} />
          ) : (
            <MemberRow member={record} onPress={open} />
          )}
        </GroupCell>
      </>
    );
  }

  return (
    <>
      <List
        data={[...rowsOf(invites), ...rowsOf(members)]}
        keyExtractor={({ record }) => record.id}
        getItemType={({ record }) => ('code' in record ? 'invite' : 'member')}
        renderItem={renderRow}
        ListHeaderComponent={InviteActions}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
      {openInvite && <InviteSheet invite={openInvite} onClose={close} />}
      {openMember && <MemberSheet member={openMember} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.sm },
  caption: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
});
