import { type Member } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Tappable, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { CurrentTask } from './CurrentTask';
import { openMember } from './links';
import { useFrameWidth } from './useFrameWidth';

const AVATAR_SIZE = 28;
/** Lines something up under the name. */
export const NAME_INDENT = AVATAR_SIZE + spacing.sm;

/** A member's name over what they are working on, which opens their page. */
export function PersonLink({ member: { userId, displayName } }: { member: Member }): ReactNode {
  const { isNarrow } = useFrameWidth();
  return (
    <Tappable onPress={() => openMember(userId)} style={styles.person}>
      {!isNarrow && <Avatar name={displayName} id={userId} size={AVATAR_SIZE} />}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={isNarrow ? 2 : 1}>
          {displayName}
        </Text>
        <CurrentTask userId={userId} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  person: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexShrink: 1 },
});
