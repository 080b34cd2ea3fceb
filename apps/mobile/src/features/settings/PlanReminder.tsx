import { type TimeOfDay, type User } from '@baton/domain';
import { type ReactNode } from 'react';

import { Group, ListRow, TimeField, Toggle } from '@/components/ui';
import { queueWrite, useAppDispatch } from '@/data';
import { useT } from '@/i18n';

const USUAL_TIME = '08:00';

export function PlanReminder({ user }: { user: User }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const label = t('alerts.planReminder');
  const time = user.planReminderTime;
  const setTime = (planReminderTime: TimeOfDay | null): void =>
    dispatch(queueWrite({ type: 'profile.edit', changes: { planReminderTime } }));
  return (
    <Group footer={t('alerts.planReminderHint')}>
      <ListRow
        label={label}
        trailing={
          <Toggle
            label={label}
            value={time !== null}
            onChange={(isOn) => setTime(isOn ? USUAL_TIME : null)}
          />
        }
      />
      {time !== null && (
        <TimeField label={t('alerts.planReminderTime')} value={time} onChange={setTime} />
      )}
    </Group>
  );
}
