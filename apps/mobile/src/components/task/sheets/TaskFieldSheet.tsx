import { type TaskChanges } from '@baton/domain';
import { type ReactNode } from 'react';

import { type FieldValues, type TaskField } from '../taskFields';
import { AssigneeSheet } from './AssigneeSheet';
import { PrioritySheet, ProjectSheet, RecurrenceSheet, StatusSheet } from './choiceSheets';
import { DueSheet } from './DueSheet';
import { EstimateSheet } from './EstimateSheet';
import { type FieldSheetProps } from './types';

interface Props {
  field: TaskField;
  values: FieldValues;
  onChange: (changes: TaskChanges) => void;
  onClose: () => void;
}

/** The sheet that picks one field of a task or a draft. */
export function TaskFieldSheet({ field, values, onChange, onClose }: Props): ReactNode {
  const editing = <Key extends keyof TaskChanges & keyof FieldValues>(
    key: Key,
  ): FieldSheetProps<Required<TaskChanges>[Key]> => ({
    value: values[key] as Required<TaskChanges>[Key],
    onSelect: (value) => onChange({ [key]: value }),
    onClose,
  });

  switch (field) {
    case 'status':
      return <StatusSheet {...editing('status')} />;
    case 'assignee':
      return <AssigneeSheet {...editing('assigneeId')} candidates={values.assigneeCandidates} />;
    case 'due':
      return <DueSheet {...editing('due')} />;
    case 'priority':
      return <PrioritySheet {...editing('priority')} />;
    case 'project':
      return <ProjectSheet {...editing('projectId')} />;
    case 'recurrence':
      return <RecurrenceSheet {...editing('recurrenceRule')} />;
    case 'estimate':
      return <EstimateSheet {...editing('estimateMinutes')} />;
  }
}
