import { type TaskDraft } from '@baton/domain';
import { type Icon } from '@tabler/icons-react-native';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import IconFolder from '@tabler/icons-react-native/IconFolder';
import IconHourglass from '@tabler/icons-react-native/IconHourglass';
import IconRepeat from '@tabler/icons-react-native/IconRepeat';
import IconUser from '@tabler/icons-react-native/IconUser';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AssigneeSheet,
  DueSheet,
  EstimateSheet,
  PrioritySheet,
  ProjectSheet,
  RecurrenceSheet,
  useDueText,
  useMemberName,
  useProjectName,
} from '@/components/task';
import { Chip } from '@/components/ui';
import { useFormat, useT } from '@/i18n';
import { spacing, type Tone } from '@/theme';

type Field = 'assignee' | 'due' | 'priority' | 'project' | 'recurrence' | 'estimate';

interface Props {
  draft: TaskDraft;
  onEdit: (changes: Partial<TaskDraft>) => void;
}

export function DraftChips({ draft, onEdit }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const dueText = useDueText();
  const projectName = useProjectName();
  const [editing, setEditing] = useState<Field | null>(null);
  const { assigneeId, priority, recurrenceRule, estimateMinutes } = draft;

  const chip = (field: Field, icon: Icon, value: string, tone?: Tone): ReactNode => (
    <Chip
      icon={icon}
      label={value}
      tone={tone}
      aria-label={t('capture.chip', { field: t(`taskFields.${field}`), value })}
      onPress={() => setEditing(field)}
    />
  );
  const sheet = (field: Field): { visible: boolean; onClose: () => void } => ({
    visible: editing === field,
    onClose: () => setEditing(null),
  });

  return (
    <>
      <View style={styles.chips}>
        {assigneeId
          ? chip('assignee', IconUser, nameOf(assigneeId))
          : chip('assignee', IconUser, t('capture.choose'), 'warning')}
        {chip('due', IconCalendar, dueText(draft.due))}
        {chip(
          'priority',
          IconFlag,
          t(`taskFields.priorities.${priority}`),
          priority === 'urgent' ? 'danger' : undefined,
        )}
        {chip('project', IconFolder, projectName(draft.projectId))}
        {chip(
          'recurrence',
          IconRepeat,
          t(
            recurrenceRule === 'none'
              ? 'capture.noRepeat'
              : `taskFields.recurrences.${recurrenceRule}`,
          ),
        )}
        {chip(
          'estimate',
          IconHourglass,
          estimateMinutes === null ? t('taskFields.noEstimate') : format.duration(estimateMinutes),
        )}
      </View>
      <AssigneeSheet
        {...sheet('assignee')}
        value={assigneeId}
        candidates={draft.assigneeCandidates}
        onSelect={(value) => onEdit({ assigneeId: value })}
      />
      <DueSheet {...sheet('due')} value={draft.due} onSelect={(due) => onEdit({ due })} />
      <PrioritySheet
        {...sheet('priority')}
        value={priority}
        onSelect={(value) => onEdit({ priority: value })}
      />
      <ProjectSheet
        {...sheet('project')}
        value={draft.projectId}
        onSelect={(projectId) => onEdit({ projectId })}
      />
      <RecurrenceSheet
        {...sheet('recurrence')}
        value={recurrenceRule}
        onSelect={(value) => onEdit({ recurrenceRule: value })}
      />
      <EstimateSheet
        {...sheet('estimate')}
        value={estimateMinutes}
        onSelect={(value) => onEdit({ estimateMinutes: value })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
