import { type Fix } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes, spacing } from '@/theme';

interface Props {
  leading: ReactNode;
  label: string;
  /** What the engine says that the row will do. */
  fix?: Fix;
  remark?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function FixRow({ leading, label, fix, remark, trailing, onPress }: Props): ReactNode {
  const t = useT();
  const cleared = fix?.cleared.length ?? 0;
  const worsened = fix?.worsened.length ?? 0;
  return (
    <View style={styles.row}>
      <Tappable onPress={onPress} style={styles.target}>
        {leading}
        <View style={styles.texts}>
          <Text variant="label">{label}</Text>
          <Text variant="detail" color="textMuted">
            {cleared > 0 && (
              <Text variant="chip" color="success">
                {t('timeline.fixes.clears', { count: cleared })}
              </Text>
            )}
            {worsened > 0 && (
              <Text variant="chip" color="danger">
                {` · ${t('timeline.fixes.creates', { count: worsened })}`}
              </Text>
            )}
            {cleared > 0 && remark ? ` · ${remark}` : remark}
          </Text>
        </View>
      </Tappable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  target: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
