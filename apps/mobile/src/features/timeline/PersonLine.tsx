import { type Member } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Tappable, Text } from '@/components/ui';
import { spacing, typography } from '@/theme';

import { CurrentTask } from './CurrentTask';
import { openMember } from './links';
import { useFrameWidth } from './useFrameWidth';

const AVATAR_SIZE = 28;
/** Lines something up under the name. */
export const NAME_INDENT = AVATAR_SIZE + spacing.sm;

interface Props {
  member: Member;
  /** The figures beside the name. */
  children?: ReactNode;
}

/** A member's name, which opens their page, over what they are working on. */
export function PersonLine({ member: { userId, displayName }, children }: Props): ReactNode {
  const { isNarrow } = useFrameWidth();
  return (
    <>
      <View style={styles.line}>
        <Tappable onPress={() => openMember(userId)} style={styles.person}>
          {!isNarrow && <Avatar name={displayName} id={userId} size={AVATAR_SIZE} />}
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {displayName}
          </Text>
        </Tappable>
        {children}
      </View>
      <CurrentTask userId={userId} style={[styles.current, !isNarrow && styles.underName]} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  person: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.sm,
  },
  name: { flexShrink: 1, lineHeight: typography.detail.lineHeight },
  // It takes no taps, so it can reach up into the targets' margin and have the row's whole width.
  current: { marginTop: -spacing.sm, pointerEvents: 'none' },
  underName: { paddingLeft: NAME_INDENT },
});
