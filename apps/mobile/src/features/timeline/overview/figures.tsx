import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

const COLUMN_WIDTH = 52;

interface FigureProps {
  /** Whose figure it is and what it counts, for screen readers. */
  owner: string;
  label: string;
  value: number | string;
  isWarning?: boolean;
  onPress: () => void;
}

export function Figure({ owner, label, value, isWarning, onPress }: FigureProps): ReactNode {
  const t = useT();
  const nonZeroColor = isWarning ? 'danger' : 'text';
  return (
    <Tappable
      aria-label={t('timeline.countOf', { owner, label, value })}
      onPress={onPress}
      style={styles.column}
    >
      <Text variant="label" color={value === 0 ? 'textMuted' : nonZeroColor} tabular centered>
        {value}
      </Text>
    </Tappable>
  );
}

/** A caption with the names of the Figure columns under it. */
export function FigureHeadings({
  caption,
  columns = [],
}: {
  caption: string;
  columns?: string[];
}): ReactNode {
  return (
    <View style={styles.headings}>
      <Text role="heading" variant="section" color="textMuted" style={styles.caption}>
        {caption}
      </Text>
      {columns.map((column) => (
        <Text
          key={column}
          aria-hidden
          variant="caption"
          color="textMuted"
          centered
          maxFontSizeMultiplier={1}
          style={styles.column}
        >
          {column}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: COLUMN_WIDTH, justifyContent: 'center' },
  headings: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  caption: { flex: 1 },
});
