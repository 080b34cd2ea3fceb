import { type TaskChanges } from '@baton/domain';
import { type ReactNode } from 'react';

import { TASK_FIELDS, useFieldTexts } from '@/components/task';
import { Text } from '@/components/ui';
import { useFormat, useT } from '@/i18n';

/** What an edit chose, one field a line. What it typed is shown apart, whole. */
export function EditedFields({ changes }: { changes: TaskChanges }): ReactNode {
  const t = useT();
  const format = useFormat();
  const texts = useFieldTexts(changes);
  // An edit may wait for days, so its deadline is a date and not "Friday".
  const shown = { ...texts, due: changes.due ? format.day(changes.due.day) : texts.due };
  const lines = TASK_FIELDS.filter((field) => shown[field]).map((field) =>
    t('capture.chip', { field: t(`taskFields.${field}`), value: shown[field] }),
  );
  return lines.length > 0 && <Text>{lines.join('\n')}</Text>;
}
