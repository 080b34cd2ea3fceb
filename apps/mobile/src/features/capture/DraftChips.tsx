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

import { type TaskField, TaskFieldSheet, useFieldTexts } from '@/components/task';
import { Chip } from '@/components/ui';
import { useT } from '@/i18n';
import { spacing, type Tone } from '@/theme';

interface Props {
  draft: TaskDraft;
  onEdit: (changes: Partial<TaskDraft>) => void;
}

export function DraftChips({ draft, onEdit }: Props): ReactNode {
  const t = useT();
  const texts = useFieldTexts(draft);
  const [editing, setEditing] = useState<TaskField | null>(null);

  const chip = (field: TaskField, icon: Icon, value: string, tone?: Tone): ReactNode => (
    <Chip
      icon={icon}
      label={value}
      tone={tone}
      aria-label={t('capture.chip', { field: t(`taskFields.${field}`), value })}
      onPress={() => setEditing(field)}
    />
  );

  return (
    <>
      <View style={styles.chips}>
        {draft.assigneeId
          ? chip('assignee', IconUser, texts.assignee)
          : chip('assignee', IconUser, t('capture.choose'), 'warning')}
        {chip('due', IconCalendar, texts.due)}
        {chip(
          'priority',
          IconFlag,
          texts.priority,
          draft.priority === 'urgent' ? 'danger' : undefined,
        )}
        {chip('project', IconFolder, texts.project)}
        {chip(
          'recurrence',
          IconRepeat,
          draft.recurrenceRule === 'none' ? t('capture.noRepeat') : texts.recurrence,
        )}
        {chip('estimate', IconHourglass, texts.estimate)}
      </View>
      {editing && (
        <TaskFieldSheet
          field={editing}
          values={draft}
          onChange={onEdit}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
