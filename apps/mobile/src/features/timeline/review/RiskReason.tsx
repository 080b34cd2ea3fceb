import { isAtRisk, type Risk, type Task, tasksInLoad } from '@baton/domain';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDueLabel, useMemberName, useRiskSentence } from '@/components/task';
import { Card, Text } from '@/components/ui';
import { selectProjects, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

const MOST_COMPETITORS = 4;

interface Props {
  task: Task;
  risk: Risk;
}

export function RiskReason({ task, risk }: Props): ReactNode {
  const name = useMemberName()(task.assigneeId);
  const due = useDueLabel()(task);
  const project = useAppSelector(selectProjects).get(task.projectId);
  const sentence = useRiskSentence(task, risk);
  return (
    <Card>
      <View>
        <Text variant="heading">{task.title}</Text>
        <Text variant="detail" color="textMuted">
          {[name, due?.text, project?.name].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Text>{sentence}</Text>
      {risk.level !== 'overdue' && (
        <>
          <LoadBar task={task} risk={risk} />
          <Competitors task={task} risk={risk} />
        </>
      )}
    </Card>
  );
}

/** The other tasks, then this one, then whatever does not fit. */
function LoadBar({ task, risk }: Props): ReactNode {
  const { colors } = useTheme();
  const { loadMinutes, capacityMinutes } = risk;
  const others = Math.min(capacityMinutes, loadMinutes - (task.estimateMinutes ?? 0));
  const parts = [
    { color: colors.outline, minutes: others },
    { color: colors.accent, minutes: capacityMinutes - others },
    {
      color: isAtRisk(risk) ? colors.danger : colors.warning,
      minutes: loadMinutes - capacityMinutes,
    },
  ];
  return (
    <View aria-hidden style={styles.bar}>
      {parts
        .filter(({ minutes }) => minutes > 0)
        .map(({ color, minutes }) => (
          <View key={color} style={{ flex: minutes, backgroundColor: color }} />
        ))}
    </View>
  );
}

function Competitors({ task, risk }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const load = tasksInLoad(risk);
  const unestimated = load.filter(({ estimateMinutes }) => estimateMinutes === null).length;
  const others = load
    .filter(({ id }) => id !== task.id)
    .sort((a, b) => (b.estimateMinutes ?? 0) - (a.estimateMinutes ?? 0));
  const listed = [
    { ...task, title: t('timeline.why.thisTask') },
    ...others.slice(0, MOST_COMPETITORS),
  ];
  const notes = [
    others.length > MOST_COMPETITORS &&
      t('timeline.more', { count: others.length - MOST_COMPETITORS }),
    unestimated > 0 && t('timeline.why.unestimated', { count: unestimated }),
  ].filter(Boolean);
  return (
    <View>
      {listed.map(({ id, title, estimateMinutes }) => (
        <View key={id} style={styles.competitor}>
          <Text variant="detail" color="textMuted" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Text variant="detail" color="textMuted" tabular>
            {estimateMinutes === null
              ? t('taskFields.noEstimate')
              : format.duration(estimateMinutes)}
          </Text>
        </View>
      ))}
      {notes.length > 0 && (
        <Text variant="detail" color="textMuted">
          {notes.join(' · ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.pill },
  competitor: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
