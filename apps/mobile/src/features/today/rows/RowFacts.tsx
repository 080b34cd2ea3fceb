import { type InputRequest, type Task } from '@baton/domain';
import { Fragment, type ReactNode } from 'react';

import { useDueLabel, useMemberName } from '@/components/task';
import { Text } from '@/components/ui';
import {
  selectMe,
  selectNow,
  selectProjects,
  selectRisks,
  selectUnsentTaskIds,
  useAppSelector,
} from '@/data';
import { type TranslationKey, useFormat, useT } from '@/i18n';
import { type ColorName } from '@/theme';

import { type SectionName } from '../listItems';

type Fact = string | { text: string; color: ColorName } | false | null | undefined;

interface Props {
  section: SectionName;
  task: Task;
  request: InputRequest | undefined;
}

function standingOf({ status, seenAt }: Task): TranslationKey {
  if (status === 'open') return seenAt ? 'today.facts.seen' : 'today.facts.notOpened';
  return status === 'in_progress' ? 'today.facts.started' : `taskFields.statuses.${status}`;
}

/** Says why a task is in its section, the most pressing fact first. */
export function RowFacts({ section, task, request }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const due = useDueLabel()(task);
  const now = useAppSelector(selectNow);
  const { userId } = useAppSelector(selectMe);
  const project = useAppSelector((state) => selectProjects(state).get(task.projectId)?.name);
  const risk = useAppSelector((state) => selectRisks(state).get(task.id)?.level);
  const isUnsent = useAppSelector((state) => selectUnsentTaskIds(state).has(task.id));
  const ago = (instant: string): { when: string } => ({ when: format.ago(instant, now) });

  const pressure: Fact[] = [
    risk === 'overloaded' && { text: t('today.facts.overloaded'), color: 'danger' },
    risk === 'tight' && { text: t('today.facts.tight'), color: 'warning' },
    due
      ? { text: due.text, color: due.isLate ? 'danger' : 'textMuted' }
      : task.priority === 'urgent' && t('taskFields.priorities.urgent'),
  ];
  const exchange = (asked: InputRequest): Fact[] => {
    if (asked.answer !== null) {
      return [
        { text: t('today.facts.answered'), color: 'success' },
        t('today.facts.quote', { text: asked.answer }),
      ];
    }
    const key = asked.fromUserId === userId ? 'today.facts.youAsked' : 'today.facts.asked';
    return [t(key, { name: nameOf(asked.fromUserId), ...ago(asked.createdAt) })];
  };
  const reasons = (): Fact[] => {
    if (section === 'finished') {
      return [
        t('today.facts.finished', ago(task.statusChangedAt)),
        task.assigneeId !== userId && nameOf(task.assigneeId),
      ];
    }
    const reminded = task.remindedAt && t('today.facts.reminded', ago(task.remindedAt));
    if (request) return [...pressure, ...exchange(request), section === 'waitingFor' && reminded];
    if (section === 'waitingFor') {
      return [
        ...pressure,
        !isUnsent && t(standingOf(task)),
        reminded ?? t('today.facts.created', ago(task.createdAt)),
      ];
    }
    return [
      ...pressure,
      task.estimateMinutes ? format.duration(task.estimateMinutes) : null,
      project,
      task.creatorId !== userId && t('today.facts.from', { name: nameOf(task.creatorId) }),
      task.recurrenceRule !== 'none' && t(`taskFields.recurrences.${task.recurrenceRule}`),
    ];
  };
  const facts: Fact[] = [
    task.unparsed && { text: t('today.facts.unparsed'), color: 'warning' },
    task.assigneeCandidates.length > 0 && {
      text: t('today.facts.chooseAssignee'),
      color: 'warning',
    },
    ...reasons(),
    isUnsent && t('common.notSentYet'),
  ];

  return (
    <Text variant="detail" color="textMuted" numberOfLines={3}>
      {facts
        .flatMap((fact) => fact || [])
        .map((fact, index) => (
          <Fragment key={index}>
            {index > 0 && '\u00A0· '}
            {typeof fact === 'string' ? (
              fact
            ) : (
              <Text variant="detail" color={fact.color}>
                {fact.text}
              </Text>
            )}
          </Fragment>
        ))}
    </Text>
  );
}
