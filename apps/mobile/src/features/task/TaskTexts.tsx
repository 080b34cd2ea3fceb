import { LIMITS, type Task } from '@baton/domain';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconDeviceFloppy from '@tabler/icons-react-native/IconDeviceFloppy';
import { type ReactNode } from 'react';

import { Card, IconButton, Notice, Text, TextField } from '@/components/ui';
import { useT } from '@/i18n';
import { typography } from '@/theme';

import { LinkedText } from './LinkedText';
import { type TextEdit, useTextEdit } from './useTextEdit';

export function TaskTexts({ task, canEdit }: { task: Task; canEdit: boolean }): ReactNode {
  if (canEdit) return <EditableTexts task={task} />;
  return (
    <Card>
      <Text variant="title" selectable>
        {task.title}
      </Text>
      {task.notes ? <LinkedText text={task.notes} /> : null}
    </Card>
  );
}

function EditableTexts({ task }: { task: Task }): ReactNode {
  const t = useT();
  const title = useTextEdit(task, 'title');
  const notes = useTextEdit(task, 'notes');
  const saveButton = ({ isChanged, isValid, save }: TextEdit): ReactNode =>
    isChanged &&
    isValid && <IconButton icon={IconDeviceFloppy} label={t('common.save')} onPress={save} />;
  const warning = <Notice tone="warning" icon={IconAlertTriangle} message={t('task.notSaved')} />;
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
      {title.isHeldBack && warning}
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
      {notes.isHeldBack && warning}
    </>
  );
}
