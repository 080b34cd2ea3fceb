import {
  PRIORITIES,
  type Priority,
  RECURRENCE_RULES,
  type RecurrenceRule,
  TASK_STATUSES,
  type TaskStatus,
} from '@baton/domain';
import { type ReactNode } from 'react';

import { ChoiceSheet } from '@/components/ui';
import { selectProjects, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { compareProjects } from '../projectOrder';
import { useProjectName } from '../useProjectName';
import { type FieldSheetProps } from './types';

export function ProjectSheet(props: FieldSheetProps<string>): ReactNode {
  const t = useT();
  const nameOf = useProjectName();
  const options = [...useAppSelector(selectProjects).values()]
    .filter((project) => !project.archived || project.id === props.value)
    .sort(compareProjects)
    .map((project) => ({ value: project.id, label: nameOf(project.id) }));
  return <ChoiceSheet {...props} title={t('taskFields.project')} options={options} searchable />;
}

export function PrioritySheet(props: FieldSheetProps<Priority>): ReactNode {
  const t = useT();
  const options = PRIORITIES.map((value) => ({
    value,
    label: t(`taskFields.priorities.${value}`),
  }));
  return <ChoiceSheet {...props} title={t('taskFields.priority')} options={options} />;
}

export function RecurrenceSheet(props: FieldSheetProps<RecurrenceRule>): ReactNode {
  const t = useT();
  const options = RECURRENCE_RULES.map((value) => ({
    value,
    label: t(`taskFields.recurrences.${value}`),
  }));
  return <ChoiceSheet {...props} title={t('taskFields.recurrence')} options={options} />;
}

export function StatusSheet(props: FieldSheetProps<TaskStatus>): ReactNode {
  const t = useT();
  const options = TASK_STATUSES.map((value) => ({
    value,
    label: t(`taskFields.statuses.${value}`),
  }));
  return <ChoiceSheet {...props} title={t('taskFields.status')} options={options} />;
}
