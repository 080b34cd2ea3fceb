import { estimatedMinutesOf, spareMinutesOf, tasksInLoad } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  PriorityMarks,
  useDueLabel,
  useMemberName,
  useProjectName,
  useRiskSentence,
} from '@/components/task';
import { Card, Text } from '@/components/ui';
import { useFormat, useT } from '@/i18n';
import { type ColorName, radii, spacing, useTheme } from '@/theme';

import { LEVEL_LOOKS } from '../levelLooks';
import { type FlaggedTask } from './useFlaggedTask';

const MOST_COMPETITORS = 3;

export function RiskReason({ task, risk }: FlaggedTask): ReactNode {
  const name = useMemberName()(task.assigneeId);
  const due = useDueLabel()(task);
  const project = useProjectName()(task.projectId);
  const sentence = useRiskSentence(task, risk);
  return (
    <Card>
      <View>
        <Text variant="heading">
          <PriorityMarks priority={task.priority} />
          {task.title}
        </Text>
        <Text variant="detail" color="textMuted">
          {[name, due?.text, project].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Text>{sentence}</Text>
      {risk.level !== 'overdue' && (
        <>
          <LoadBar task={task} risk={risk} />
          <LoadLegend task={task} risk={risk} />
        </>
      )}
    </Card>
  );
}

/** The other tasks and this one, over the working time and what does not fit into it. */
function LoadBar({ task, risk }: FlaggedTask): ReactNode {
  const own = task.estimateMinutes ?? 0;
  return (
    <View aria-hidden style={styles.bars}>
      <Strip
        height={spacing.md}
        parts={[
          ['outline', risk.loadMinutes - own],
          ['accent', own],
        ]}
      />
      <Strip
        height={spacing.sm}
        parts={[
          ['fillStrong', risk.capacityMinutes],
          [LEVEL_LOOKS[risk.level].color, -spareMinutesOf(risk)],
        ]}
      />
    </View>
  );
}

interface StripProps {
  height: number;
  parts: [color: ColorName, minutes: number][];
}

function Strip({ height, parts }: StripProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.strip, { height }]}>
      {parts
        .filter(([, minutes]) => minutes > 0)
        .map(([color, minutes]) => (
          <View key={color} style={{ flex: minutes, backgroundColor: colors[color] }} />
        ))}
    </View>
  );
}

/** The biggest competing tasks, this one, and the excess, in the bar's colours. */
function LoadLegend({ task, risk }: FlaggedTask): ReactNode {
  const t = useT();
  const load = tasksInLoad(risk);
  const unestimated = load.filter(({ estimateMinutes }) => estimateMinutes === null).length;
  const others = load
    .filter(({ id }) => id !== task.id)
    .sort((a, b) => (b.estimateMinutes ?? 0) - (a.estimateMinutes ?? 0));
  const unlisted = others.slice(MOST_COMPETITORS);
  return (
    <View style={styles.legend}>
      {others.slice(0, MOST_COMPETITORS).map(({ id, title, estimateMinutes }) => (
        <LegendLine key={id} dot="outline" label={title} minutes={estimateMinutes} />
      ))}
      {unlisted.length > 0 && (
        <LegendLine
          dot="outline"
          label={t('timeline.more', { count: unlisted.length })}
          minutes={estimatedMinutesOf(unlisted) || null}
        />
      )}
      <LegendLine dot="accent" label={t('timeline.why.thisTask')} minutes={task.estimateMinutes} />
      <LegendLine
        dot={LEVEL_LOOKS[risk.level].color}
        label={t('timeline.why.over')}
        minutes={-spareMinutesOf(risk)}
      />
      {unestimated > 0 && (
        <Text variant="detail" color="textMuted">
          {t('timeline.why.unestimated', { count: unestimated })}
        </Text>
      )}
    </View>
  );
}

interface LegendLineProps {
  dot: ColorName;
  label: string;
  minutes: number | null;
}

function LegendLine({ dot, label, minutes }: LegendLineProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const color = dot === 'outline' ? 'textMuted' : dot;
  return (
    <View accessible style={styles.line}>
      <View style={[styles.dot, { backgroundColor: colors[dot] }]} />
      <Text variant="detail" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Text variant="detail" color={color} tabular>
        {minutes === null ? t('taskFields.noEstimate') : format.duration(minutes)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: spacing.xs },
  strip: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.pill },
  legend: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  label: { flex: 1 },
});
