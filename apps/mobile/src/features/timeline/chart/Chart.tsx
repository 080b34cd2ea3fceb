import { type Workload } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/layout';
import { List } from '@/components/ui';
import { selectTimeZone, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { radii, sizes, spacing, useTheme } from '@/theme';

import { type Filters } from '../people';
import { useFrameWidth } from '../useFrameWidth';
import { DayHeader, DayShading } from './DayColumns';
import { type Bar, type Grid, type Range } from './layout';
import { MemberLanes } from './MemberLanes';
import { SwipeToStep } from './SwipeToStep';

const NAME_COLUMN = 250;
/** Rows are tall, and each one kept ready off the screen is redrawn when the range changes. */
const DRAW_DISTANCE = 60;

interface Props {
  people: Workload[];
  filters: Filters;
  range: Range;
  onStep: (direction: 1 | -1) => void;
  onPressBar: (bar: Bar) => void;
}

/** The days, pinned, over a row for each person. A wide screen has the names in a column. */
export function Chart({ people, filters, range, onStep, onPressBar }: Props): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const { width, isWide } = useFrameWidth();
  const marginBottom = useBottomInset(true) - spacing.sm;
  const timeZone = useAppSelector(selectTimeZone);
  const nameWidth = isWide ? NAME_COLUMN : 0;
  const dayWidth = (width - 2 * spacing.md - nameWidth) / range.dayCount;
  const grid: Grid = { ...range, dayWidth, timeZone };
  const busyPeople = people.filter(({ tasks }) => tasks.length > 0).length;
  return (
    <SwipeToStep onStep={onStep}>
      <View style={[styles.card, { marginBottom, backgroundColor: colors.card }]}>
        <View style={[styles.shading, { left: spacing.md + nameWidth }]}>
          <DayShading grid={grid} />
        </View>
        <View style={{ paddingLeft: nameWidth }}>
          <DayHeader grid={grid} />
        </View>
        <View
          role="list"
          aria-label={t('timeline.people')}
          style={[styles.rows, { borderColor: colors.separator }]}
        >
          <List
            data={people}
            keyExtractor={({ member }) => member.userId}
            renderItem={({ item }) => (
              <MemberLanes
                person={item}
                filters={filters}
                grid={grid}
                nameWidth={nameWidth}
                busyPeople={busyPeople}
                onPressBar={onPressBar}
              />
            )}
            drawDistance={DRAW_DISTANCE}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.content}
          />
        </View>
      </View>
    </SwipeToStep>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  shading: { position: 'absolute', top: spacing.sm, bottom: 0 },
  // Lets the last row scroll clear of "Back to today".
  content: { paddingBottom: sizes.row + spacing.sm },
  rows: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth },
});
