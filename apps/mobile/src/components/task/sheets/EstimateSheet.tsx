import { editableTaskSchema, LIMITS, WORKING_DAY_MINUTES } from '@baton/domain';
import { type ReactNode, useState } from 'react';

import { Group, ListRow, Sheet, TextField } from '@/components/ui';
import { useFormat, useT } from '@/i18n';

import { type FieldSheetProps } from './types';

const USUAL_MINUTES = [15, 30, 60, 120, 240, WORKING_DAY_MINUTES];

type Props = FieldSheetProps<number | null>;

export function EstimateSheet({ value = null, onSelect, onClose }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const [typed, setTyped] = useState(
    value === null || USUAL_MINUTES.includes(value) ? '' : String(value),
  );
  const isValid = editableTaskSchema.shape.estimateMinutes.safeParse(Number(typed)).success;
  const canSave = isValid && typed.trim() !== '';

  const choose = (minutes: number | null): void => {
    onClose();
    onSelect(minutes);
  };
  const save = (): void => {
    if (canSave) choose(Number(typed));
  };
  return (
    <Sheet
      title={t('taskFields.estimate')}
      onClose={onClose}
      submit={{ label: t('common.save'), onPress: save, disabled: !canSave }}
    >
      <Group>
        {[...USUAL_MINUTES, null].map((minutes) => (
          <ListRow
            key={minutes ?? 'none'}
            label={minutes === null ? t('taskFields.noEstimate') : format.duration(minutes)}
            selected={minutes === value}
            onPress={() => choose(minutes)}
          />
        ))}
      </Group>
      <TextField
        label={t('taskFields.otherEstimate')}
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={
          isValid
            ? null
            : t('taskFields.estimateInvalid', { max: format.number(LIMITS.estimateMinutes) })
        }
      />
    </Sheet>
  );
}
