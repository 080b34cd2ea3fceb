import { type Day, type Due, dueAtOf, dueSeenFrom } from '@baton/domain';
import { type ReactNode, useState } from 'react';

import { DateField, Group, ListRow, Sheet, TimeField, Toggle } from '@/components/ui';
import { selectTimeZone, selectToday, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';

import { useDayShortcuts } from '../useDayShortcuts';
import { type FieldSheetProps } from './types';

const FIRST_OFFERED_TIME = '17:00';

interface Props extends FieldSheetProps<Due | null> {
  title?: string;
  subtitle?: string;
}

export function DueSheet({ title, subtitle, value = null, onSelect, onClose }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const current = dueSeenFrom({ due: value, dueAt: dueAtOf(value) }, timeZone);
  const [day, setDay] = useState(current?.day ?? today);
  const [time, setTime] = useState(current?.time ?? null);

  const choose = (chosen: Day | null): void => {
    onClose();
    onSelect(chosen ? { day: chosen, time, timeZone } : null);
  };
  const shortcuts = useDayShortcuts();
  return (
    <Sheet
      title={title ?? t('taskFields.due')}
      subtitle={subtitle}
      onClose={onClose}
      submit={{ label: t('common.save'), onPress: () => choose(day) }}
    >
      <Group>
        {shortcuts.map((shortcut) => (
          <ListRow
            key={shortcut.label}
            label={shortcut.label}
            value={format.day(shortcut.day, 'withWeekday')}
            selected={shortcut.day === current?.day}
            onPress={() => choose(shortcut.day)}
          />
        ))}
        <ListRow label={t('taskFields.noDue')} selected={!current} onPress={() => choose(null)} />
      </Group>
      <Group caption={t('taskFields.exactDate')}>
        <DateField label={t('taskFields.date')} value={day} onChange={setDay} />
        <ListRow
          label={t('taskFields.atTime')}
          trailing={
            <Toggle
              label={t('taskFields.atTime')}
              value={time !== null}
              onChange={(isTimed) => setTime(isTimed ? FIRST_OFFERED_TIME : null)}
            />
          }
        />
        {time !== null && (
          <TimeField label={t('taskFields.time')} value={time} onChange={setTime} />
        )}
      </Group>
    </Sheet>
  );
}
