import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Text } from './Text';

interface Props {
  caption?: string;
  footer?: string;
  children: ReactNode;
}

/** Rows on one card, with hairlines between them. */
export function Group({ caption, footer, children }: Props): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View style={styles.group}>
      {caption ? (
        <Text role="heading" variant="section" color="textMuted" style={styles.aside}>
          {caption}
        </Text>
      ) : null}
      <View>
        {Children.map(rows, (row, index) => (
          <GroupCell index={index} count={rows.length}>
            {row}
          </GroupCell>
        ))}
      </View>
      {footer ? (
        <Text variant="detail" color="textMuted" style={styles.aside}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

/** One row's slice of a Group's card, so that a virtualised list can look like a Group. */
export function GroupCell({
  index,
  count,
  children,
}: {
  index: number;
  count: number;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.card, borderColor: colors.separator },
        index === 0 ? styles.first : styles.later,
        index === count - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  aside: { paddingHorizontal: spacing.xs },
  first: { borderTopLeftRadius: radii.list, borderTopRightRadius: radii.list },
  later: { borderTopWidth: StyleSheet.hairlineWidth },
  last: { borderBottomLeftRadius: radii.list, borderBottomRightRadius: radii.list },
});
