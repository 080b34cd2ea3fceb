import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { useFormat, useT } from '@/i18n';
import { spacing } from '@/theme';

/** Wide enough to keep the headings apart in every language. */
const COLUMNS = {
  open: { label: 'timeline.counts.open', width: 44, color: 'text' },
  overdue: { label: 'timeline.counts.overdue', width: 72, color: 'danger' },
  atRisk: { label: 'timeline.counts.atRisk', width: 76, color: 'danger' },
  hours: { label: 'timeline.hours', width: 54, color: 'text' },
} as const;

type Column = keyof typeof COLUMNS;

interface FigureProps {
  /** Whose figure it is, for screen readers. */
  owner: string;
  column: Column;
  value: number;
  onPress: () => void;
}

export function Figure({ owner, column, value, onPress }: FigureProps): ReactNode {
  const t = useT();
  const figure = useFormat().number(value);
  const { label, width, color } = COLUMNS[column];
  return (
    <Tappable
      aria-label={t('timeline.countOf', { owner, label: t(label), value: figure })}
      onPress={onPress}
      style={[styles.figure, { minWidth: width }]}
    >
      <Text variant="label" color={value === 0 ? 'textMuted' : color} tabular>
        {figure}
      </Text>
    </Tappable>
  );
}

interface HeadingsProps {
  caption?: string;
  columns?: readonly Column[];
}

/** A caption with the names of the Figure columns under it. */
export function FigureHeadings({ caption, columns = [] }: HeadingsProps): ReactNode {
  const t = useT();
  return (
    <View style={styles.headings}>
      {caption && (
        <Text role="heading" variant="section" color="textMuted" style={styles.caption}>
          {caption}
        </Text>
      )}
      {columns.map((column) => (
        <Text
          key={column}
          aria-hidden
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1}
          style={[styles.heading, { minWidth: COLUMNS[column].width }]}
        >
          {t(COLUMNS[column].label)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'flex-end', justifyContent: 'center' },
  headings: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  caption: { flex: 1 },
  heading: { textAlign: 'right' },
});
