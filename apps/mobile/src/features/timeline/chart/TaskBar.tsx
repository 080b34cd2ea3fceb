import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PriorityMarks, useDueLabel } from '@/components/task';
import { Glyph, Tappable, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes, spacing, typography, useTheme } from '@/theme';

import { LEVEL_LOOKS } from '../levelLooks';
import { BAR_HEIGHT, outlineOf } from './barOutline';
import { type Bar } from './layout';

const ICON_FITS_FROM = 26;
/** Two lines of anything larger would not fit on a bar. */
const LARGEST_TEXT = 1.15;

interface Props {
  bar: Bar;
  lane: number;
  onPress: (bar: Bar) => void;
}

export function TaskBar({ bar, lane, onPress }: Props): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const { task, level, slot, label } = bar;
  const due = useDueLabel()(task)?.text ?? '';
  const { icon: Icon, ...look } = LEVEL_LOOKS[level];
  const width = bar.right - bar.left;
  const isInside = label === 'inside';
  const isLate = level === 'overdue';
  const ink = isInside ? look.onGround : look.color;
  const isIconOnBar = !isInside && width >= ICON_FITS_FROM;
  const textAlign = label === 'before' ? 'right' : 'left';
  const labelPlaces = {
    inside: styles.inside,
    after: { paddingLeft: width + spacing.sm },
    before: { paddingRight: width + spacing.sm, justifyContent: 'flex-end' },
  } as const;
  const spoken = [
    t('timeline.barLabel', { title: task.title, level: t(`timeline.levels.${level}`), due }),
    task.priority !== 'normal' && t(`taskFields.priorities.${task.priority}`),
  ];
  return (
    <View
      role="listitem"
      style={[
        styles.slot,
        { top: lane * sizes.touch, left: slot.left, width: slot.right - slot.left },
      ]}
    >
      <Tappable
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => onPress(bar)}
        style={[styles.target, labelPlaces[label]]}
      >
        <View aria-hidden style={[styles.shape, { left: bar.left - slot.left, width }]}>
          <Svg width={width} height={BAR_HEIGHT} style={StyleSheet.absoluteFill}>
            <Path
              testID={`bar-${task.id}`}
              d={outlineOf(bar)}
              fill={colors[look.ground]}
              stroke={colors[look.edge]}
              strokeWidth={0.5}
            />
          </Svg>
          {Icon && isIconOnBar && (
            <Glyph icon={Icon} color={look.onGround} size={sizes.iconSmall} />
          )}
        </View>
        {Icon && !isIconOnBar && <Glyph icon={Icon} color={ink} size={sizes.iconSmall} />}
        <View style={styles.texts}>
          <Text
            variant="chip"
            color={ink}
            numberOfLines={isLate ? 1 : 2}
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={[styles.title, { textAlign }]}
          >
            <PriorityMarks
              priority={task.priority}
              variant="chip"
              color={isInside && Icon ? ink : undefined}
            />
            {task.title}
          </Text>
          {isLate && (
            <Text
              variant="caption"
              color={ink}
              maxFontSizeMultiplier={LARGEST_TEXT}
              style={{ textAlign }}
            >
              {due}
            </Text>
          )}
        </View>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  target: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  inside: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  shape: {
    position: 'absolute',
    top: (sizes.touch - BAR_HEIGHT) / 2,
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flexShrink: 1 },
  title: { lineHeight: typography.caption.lineHeight },
});
