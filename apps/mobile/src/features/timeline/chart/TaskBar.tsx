import { type RiskLevel, type Task } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PriorityMarks, useDueLabel } from '@/components/task';
import { Tappable, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes, typography, useTheme } from '@/theme';

import { LEVEL_LOOKS } from '../levelLooks';
import { BAR_HEIGHT, outlineOf, placesOf } from './barShape';
import { type Bar } from './layout';

/** Two lines of anything larger would not fit on a bar. */
const LARGEST_TEXT = 1.15;

interface Props {
  bar: Bar;
  lane: number;
  onPress: (bar: Bar) => void;
}

/** Its parts only move when the range changes, which is far cheaper than mounting others. */
export function TaskBar({ bar, lane, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const { task, level, slot } = bar;
  const due = useDueLabel()(task)?.text ?? '';
  const spoken = useSpokenLabel(task, level, due);
  const { icon: Icon, ground, edge, onGround, color } = LEVEL_LOOKS[level];
  const { iconLeft, isIconOnBar, ...padding } = placesOf(bar, Icon !== null);
  const width = slot.right - slot.left;
  const icon = Icon && (
    <Icon size={sizes.iconSmall} color={colors[isIconOnBar ? onGround : color]} />
  );
  return (
    <View
      role="listitem"
      style={[styles.slot, { top: lane * sizes.touch, left: slot.left, width }]}
    >
      <Tappable aria-label={spoken} onPress={() => onPress(bar)} style={[styles.target, padding]}>
        <Svg aria-hidden width={width} height={BAR_HEIGHT} style={styles.shape}>
          <Path
            testID={`bar-${task.id}`}
            d={outlineOf(bar)}
            fill={colors[ground]}
            stroke={colors[edge]}
            strokeWidth={0.5}
          />
        </Svg>
        {icon && (
          <View aria-hidden style={[styles.icon, { left: iconLeft }]}>
            {icon}
          </View>
        )}
        <BarLabel task={task} level={level} due={due} place={bar.label} />
      </Tappable>
    </View>
  );
}

function useSpokenLabel({ title, priority }: Task, level: RiskLevel, due: string): string {
  const t = useT();
  const label = t('timeline.barLabel', { title, level: t(`timeline.levels.${level}`), due });
  return priority === 'normal' ? label : `${label}, ${t(`taskFields.priorities.${priority}`)}`;
}

interface LabelProps {
  task: Task;
  level: RiskLevel;
  due: string;
  place: Bar['label'];
}

/** The title on up to two lines, or on one over how late the task is. */
function BarLabel({ task, level, due, place }: LabelProps): ReactNode {
  const { onGround, color } = LEVEL_LOOKS[level];
  const ink = place === 'inside' ? onGround : color;
  const isOnColor = place === 'inside' && level !== 'fine';
  const isLate = level === 'overdue';
  const style = [styles.text, place === 'before' && styles.before];
  return (
    <>
      <Text
        variant="chip"
        color={ink}
        numberOfLines={isLate ? 1 : 2}
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={style}
      >
        <PriorityMarks
          priority={task.priority}
          variant="chip"
          color={isOnColor ? ink : undefined}
        />
        {task.title}
      </Text>
      {isLate && (
        <Text
          variant="caption"
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={style}
        >
          {due}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  target: { justifyContent: 'center' },
  shape: { position: 'absolute', top: (sizes.touch - BAR_HEIGHT) / 2, left: 0 },
  icon: { position: 'absolute', top: (sizes.touch - sizes.iconSmall) / 2 },
  text: { lineHeight: typography.caption.lineHeight },
  before: { textAlign: 'right' },
});
