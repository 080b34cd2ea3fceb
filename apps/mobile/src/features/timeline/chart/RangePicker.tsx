import { plusDays } from '@baton/domain';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/layout';
import { Chip, IconButton, Tappable, Text } from '@/components/ui';
import { useFormat, useT } from '@/i18n';
import { floatingShadow, radii, spacing, useTheme } from '@/theme';

import { useFrameWidth } from '../useFrameWidth';
import { type Range, showsToday } from './layout';

const WEEK_COUNTS = [1, 2, 4];
/** Three chips with longer labels than "4 Wochen" do not fit beside the arrows on a phone. */
const LONGEST_PHONE_LABEL = 8;

function RangeText({ range, ...rest }: { range: Range } & ComponentProps<typeof Text>): ReactNode {
  const t = useT();
  const format = useFormat();
  const { firstDay, dayCount } = range;
  const [from, to] = [format.day(firstDay), format.day(plusDays(firstDay, dayCount - 1))];
  return <Text {...rest}>{t('timeline.range', { from, to })}</Text>;
}

interface Props {
  range: Range;
  onWeeks: (weeks: number) => void;
  onStep: (direction: 1 | -1) => void;
}

export function RangePicker({ range, onWeeks, onStep }: Props): ReactNode {
  const t = useT();
  const { isNarrow, isWide } = useFrameWidth();
  const isLongWinded = t('timeline.weeks', { count: 4 }).length > LONGEST_PHONE_LABEL;
  const isShort = isNarrow || (isLongWinded && !isWide);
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
        {isWide && <RangeText range={range} variant="chip" />}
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
      <RangeText range={range} variant="caption" color="onAccent" />
      <Text variant="chip" color="onAccent">
        {t('timeline.backToToday')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  weeks: { flexDirection: 'row', gap: spacing.xs },
  steps: { flexDirection: 'row', alignItems: 'center' },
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
