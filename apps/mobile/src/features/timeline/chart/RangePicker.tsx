import { type Day, plusDays } from '@baton/domain';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/layout';
import { Chip, IconButton, Tappable, Text } from '@/components/ui';
import { useFormat, useT } from '@/i18n';
import { floatingShadow, radii, spacing, useTheme } from '@/theme';

import { useFrameWidth } from '../useFrameWidth';
import { type Range, showsToday } from './layout';

const WEEK_COUNTS = [1, 2, 4];
/** Three chips with longer labels than "4 weeks" leave a phone no room for the dates. */
const LONGEST_PHONE_LABEL = 7;
const FULL_LABELS_FIT_FROM = 356;

/** Where it needs two lines, it breaks between the dates. */
function RangeText({ range: { firstDay, dayCount } }: { range: Range }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { isWide } = useFrameWidth();
  const unbroken = (day: Day): string => format.day(day).replaceAll(' ', '\u00a0');
  const [from, to] = [unbroken(firstDay), unbroken(plusDays(firstDay, dayCount - 1))];
  return (
    <Text
      variant={isWide ? 'chip' : 'caption'}
      centered
      maxFontSizeMultiplier={1.15}
      style={styles.dates}
    >
      {t('timeline.range', { from, to })}
    </Text>
  );
}

interface Props {
  range: Range;
  onWeeks: (weeks: number) => void;
  onStep: (direction: 1 | -1) => void;
}

export function RangePicker({ range, onWeeks, onStep }: Props): ReactNode {
  const t = useT();
  const { width, isWide } = useFrameWidth();
  const isLongWinded = t('timeline.weeks', { count: 4 }).length > LONGEST_PHONE_LABEL;
  const isShort = width < FULL_LABELS_FIT_FROM || (isLongWinded && !isWide);
  return (
    <View style={styles.picker}>
      <View style={styles.weeks}>
        {WEEK_COUNTS.map((count) => (
          <WeeksChip
            key={count}
            count={count}
            isShort={isShort}
            selected={count * 7 === range.dayCount}
            onWeeks={onWeeks}
          />
        ))}
      </View>
      <View style={styles.steps}>
        <IconButton
          icon={IconChevronLeft}
          label={t('timeline.previous')}
          onPress={() => onStep(-1)}
        />
        <RangeText range={range} />
        <IconButton icon={IconChevronRight} label={t('timeline.next')} onPress={() => onStep(1)} />
      </View>
    </View>
  );
}

interface WeeksChipProps extends Pick<Props, 'onWeeks'> {
  count: number;
  isShort: boolean;
  selected: boolean;
}

function WeeksChip({ count, isShort, selected, onWeeks }: WeeksChipProps): ReactNode {
  const t = useT();
  return (
    <Chip
      label={t(isShort ? 'timeline.weeksShort' : 'timeline.weeks', { count })}
      aria-label={t('timeline.weeks', { count })}
      selected={selected}
      onPress={() => onWeeks(count)}
    />
  );
}

/** Floats over the chart while today is out of its range, so that paging moves nothing else. */
export function BackToToday({ range, onPress }: { range: Range; onPress: () => void }): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const bottom = useBottomInset(true);
  if (showsToday(range)) return null;
  return (
    <Tappable onPress={onPress} style={[styles.back, { bottom, backgroundColor: colors.accent }]}>
      <Text variant="chip" color="onAccent">
        {t('timeline.backToToday')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', justifyContent: 'space-between' },
  weeks: { flexDirection: 'row', gap: spacing.xs },
  // The arrows' targets are wider than they look, and reach into the gutter and under the dates.
  steps: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  dates: { flexShrink: 1, marginHorizontal: -spacing.md, pointerEvents: 'none' },
  back: {
    ...floatingShadow,
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
  },
});
