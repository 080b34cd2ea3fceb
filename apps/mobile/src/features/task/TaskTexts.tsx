import { LIMITS, type Task } from '@baton/domain';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import { type ReactNode } from 'react';

import { Card, IconButton, Text, TextField } from '@/components/ui';
import { useT } from '@/i18n';
import { typography } from '@/theme';

import { useTextEdit } from './useTextEdit';

export function TaskTexts({ task, canEdit }: { task: Task; canEdit: boolean }): ReactNode {
  if (canEdit) return <EditableTexts task={task} />;
  return (
    <Card>
      <Text variant="title" selectable>
        {task.title}
      </Text>
      {task.notes ? <Text selectable>{task.notes}</Text> : null}
    </Card>
  );
}

function EditableTexts({ task }: { task: Task }): ReactNode {
  const t = useT();
  const title = useTextEdit(task, 'title');
  const notes = useTextEdit(task, 'notes');
  const saveButton = ({ isChanged, isValid, save }: typeof title): ReactNode =>
    isChanged && isValid && <IconButton icon={IconCheck} label={t('common.save')} onPress={save} />;
  return (
    <>
      <TextField
        label={t('taskFields.title')}
        hideLabel
        multiline
        submitBehavior="blurAndSubmit"
        limit={LIMITS.title}
        value={title.text}
        onChangeText={(typed) => title.change(typed.replaceAll('\n', ' '))}
        onBlur={title.save}
        error={title.isValid ? null : t('task.titleRequired')}
        trailing={saveButton(title)}
        style={typography.title}
      />
      <TextField
        label={t('taskFields.notes')}
        hideLabel
        placeholder={t('task.addNotes')}
        multiline
        limit={LIMITS.notes}
        value={notes.text}
        onChangeText={notes.change}
        onBlur={notes.save}
        trailing={saveButton(notes)}
      />
    </>
  );
}
