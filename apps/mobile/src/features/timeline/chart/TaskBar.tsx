import { type Task } from '@baton/domain';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconGauge from '@tabler/icons-react-native/IconGauge';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useDueLabel } from '@/components/task';
import { Glyph, Tappable, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes, spacing, useTheme } from '@/theme';

import { type Bar } from './layout';

const HEIGHT = 32;
const CORNER = 8;
/** Room for the outline, which also keeps bars on neighbouring days apart. */
const INSET = 1;
const ICON_FITS_FROM = 22;

const AT_RISK = {
  ground: 'danger',
  edge: 'danger',
  ink: 'onAccent',
  inkBeside: 'danger',
  icon: IconAlertTriangle,
} as const;
const LOOKS = {
  overdue: AT_RISK,
  overloaded: AT_RISK,
  tight: {
    ground: 'warningSoft',
    edge: 'warning',
    ink: 'warning',
    inkBeside: 'warning',
    icon: IconGauge,
  },
  fine: { ground: 'separator', edge: 'outline', ink: 'text', inkBeside: 'text', icon: null },
} as const;

/** Rounded where the task starts or ends, and pointed where it runs on beyond the range. */
function outlineOf({ left, right, isClippedLeft, isClippedRight }: Bar): string {
  const end = right - left - INSET;
  const bottom = HEIGHT - INSET;
  const corner = Math.min(CORNER, (end - INSET) / 2);
  const side = (
    edge: number,
    inner: number,
    from: number,
    to: number,
    isPointed: boolean,
  ): string => {
    const step = Math.sign(to - from) * corner;
    return isPointed
      ? `L${edge} ${HEIGHT / 2}L${inner} ${to}`
      : `Q${edge} ${from} ${edge} ${from + step}V${to - step}Q${edge} ${to} ${inner} ${to}`;
  };
  const rightSide = side(end, end - corner, INSET, bottom, isClippedRight);
  const leftSide = side(INSET, INSET + corner, bottom, INSET, isClippedLeft);
  return `M${INSET + corner} ${INSET}H${end - corner}${rightSide}H${INSET + corner}${leftSide}Z`;
}

export function TaskBar({ bar, onPress }: { bar: Bar; onPress: (task: Task) => void }): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const { task, level, slot, label } = bar;
  const due = useDueLabel()(task)?.text ?? '';
  const look = LOOKS[level];
  const width = bar.right - bar.left;
  const ink = label === 'inside' ? look.ink : look.inkBeside;
  const isIconOnBar = label !== 'inside' && width >= ICON_FITS_FROM;
  const besideBar = {
    inside: null,
    after: { marginLeft: width },
    before: { marginRight: width, justifyContent: 'flex-end' },
  } as const;
  return (
    <View role="listitem" style={[styles.slot, { left: slot.left, width: slot.right - slot.left }]}>
      <Tappable
        aria-label={t('timeline.barLabel', {
          title: task.title,
          level: t(`timeline.levels.${level}`),
          due,
        })}
        onPress={() => onPress(task)}
        style={styles.target}
      >
        <View aria-hidden style={[styles.shape, { left: bar.left - slot.left }]}>
          <Svg width={width} height={HEIGHT}>
            <Path
              testID={`bar-${task.id}`}
              d={outlineOf(bar)}
              fill={colors[look.ground]}
              stroke={colors[look.edge]}
            />
          </Svg>
          {look.icon && isIconOnBar && (
            <View style={[StyleSheet.absoluteFill, styles.centered]}>
              <Glyph icon={look.icon} color={look.ink} size={sizes.iconSmall} />
            </View>
          )}
        </View>
        <View style={[styles.label, besideBar[label]]}>
          {look.icon && !isIconOnBar && (
            <Glyph icon={look.icon} color={ink} size={sizes.iconSmall} />
          )}
          <Text
            variant="chip"
            color={ink}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {level === 'overdue' ? `${task.title} · ${due}` : task.title}
          </Text>
        </View>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  target: { justifyContent: 'center' },
  shape: { position: 'absolute', top: (sizes.touch - HEIGHT) / 2 },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  title: { flexShrink: 1 },
});
