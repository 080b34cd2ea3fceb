import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '@/components/ui';
import { selectMembers, useAppSelector } from '@/data';
import { spacing } from '@/theme';

const MOST_SHOWN = 6;

/** Who takes the seats. Team, one tap away, lists them all. */
export function SeatHolders(): ReactNode {
  const members = [...useAppSelector(selectMembers).values()];
  const shown = members.sort((a, b) => a.joinedAt.localeCompare(b.joinedAt)).slice(0, MOST_SHOWN);
  const more = members.length > shown.length ? `+${members.length - shown.length}` : '';
  const names = shown.map(({ displayName }) => displayName).join(', ');
  return (
    <View accessible role="img" aria-label={`${names} ${more}`} style={styles.row}>
      {shown.map(({ userId, displayName }) => (
        <Avatar key={userId} id={userId} name={displayName} />
      ))}
      <Text variant="chip" color="textMuted" style={styles.more}>
        {more}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  more: { paddingLeft: spacing.xs },
});
