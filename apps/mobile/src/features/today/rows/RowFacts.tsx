import { cutAtWord, type InputRequest, type Task } from '@baton/domain';
import { type ReactNode } from 'react';

import { useDueLabel } from '@/components/task';
import { selectProjects, selectRiskOf, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';

import { usePaintedSelector } from '../PaintedState';
import { selectViewer } from '../selectors';
import { type Fact, FactLine } from './FactLine';
import { useShortName } from './useShortName';

const LONGEST_PROJECT = 26;

function shortened(project: string): string {
  return project.length > LONGEST_PROJECT ? `${cutAtWord(project, LONGEST_PROJECT)}…` : project;
}

interface Props {
  task: Task;
  /** A question put to the viewer. */
  question: InputRequest | undefined;
  isUnsent: boolean;
}

/** Says why a task is in its section, the most pressing fact first. */
export function RowFacts({ task, question, isUnsent }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const nameOf = useShortName();
  const due = useDueLabel()(task);
  const { userId, now } = useAppSelector(selectViewer);
  const home = useAppSelector(selectProjects).get(task.projectId);
  const project = home && !home.isGeneral && shortened(home.name);
  const risk = usePaintedSelector((state) => selectRiskOf(state, task)?.level);
  const unsent = isUnsent && t('common.notSentYet');

  if (task.status === 'done') {
    const finished = t('today.facts.finished', { when: format.ago(task.statusChangedAt, now) });
    const finisher = task.assigneeId !== userId && nameOf(task.assigneeId);
    return <FactLine facts={[finished, finisher, project, unsent]} />;
  }

  const pressure: Fact[] = [
    risk === 'overloaded' && { text: t('today.facts.overloaded'), color: 'danger' },
    risk === 'tight' && { text: t('today.facts.tight'), color: 'warning' },
    task.priority === 'urgent' && !due?.isLate && t('taskFields.priorities.urgent'),
    due && (due.isLate ? { text: due.text, color: 'danger' } : due.text),
  ];
  if (question) {
    const name = nameOf(question.fromUserId);
    const asked = t('today.facts.asked', { name, when: format.ago(question.createdAt, now) });
    return <FactLine facts={[asked, ...pressure, project, unsent]} />;
  }
  return (
    <FactLine
      facts={[
        task.unparsed && { text: t('today.facts.unparsed'), color: 'warning' },
        task.assigneeCandidates.length > 0 && {
          text: t('today.facts.chooseAssignee'),
          color: 'warning',
        },
        ...pressure,
        task.estimateMinutes !== null && format.duration(task.estimateMinutes),
        project,
        task.creatorId !== userId && t('today.facts.from', { name: nameOf(task.creatorId) }),
        task.recurrenceRule !== 'none' && t(`taskFields.recurrences.${task.recurrenceRule}`),
        unsent,
      ]}
    />
  );
}
