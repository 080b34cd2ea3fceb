import {
  NOTIFICATION_TYPES,
  type NotificationType,
  type ProfileChanges,
  type User,
} from '@baton/domain';
import { type ReactNode } from 'react';

import { Group, ListRow, Sheet, TimeField, Toggle } from '@/components/ui';
import { queueWrite, useAppDispatch } from '@/data';
import { useT } from '@/i18n';

const USUAL_REMINDER_TIME = '08:00';

export function NotificationSheet({
  user,
  onClose,
}: {
  user: User;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const { mutedNotificationTypes: muted, planReminderTime: time } = user;
  const edit = (changes: ProfileChanges): void =>
    dispatch(queueWrite({ type: 'profile.edit', changes }));

  // The reminder is off until it has a time, and keeps its time while it is muted.
  const isOn = (type: NotificationType): boolean =>
    !muted.includes(type) && (type !== 'plan_reminder' || time !== null);

  function turn(type: NotificationType, on: boolean): void {
    edit({
      mutedNotificationTypes: on ? muted.filter((other) => other !== type) : [...muted, type],
      ...(type === 'plan_reminder' && { planReminderTime: time ?? USUAL_REMINDER_TIME }),
    });
  }

  function rowFor(type: NotificationType): ReactNode {
    const label = t(`settings.notificationTypes.${type}`);
    const toggle = <Toggle label={label} value={isOn(type)} onChange={(on) => turn(type, on)} />;
    return <ListRow key={type} label={label} trailing={toggle} />;
  }

  return (
    <Sheet title={t('settings.notifications')} onClose={onClose}>
      <Group>{NOTIFICATION_TYPES.filter((type) => type !== 'plan_reminder').map(rowFor)}</Group>
      <Group footer={t('alerts.planReminderHint')}>
        {rowFor('plan_reminder')}
        {time !== null && isOn('plan_reminder') && (
          <TimeField
            label={t('alerts.planReminderTime')}
            value={time}
            onChange={(planReminderTime) => edit({ planReminderTime })}
          />
        )}
      </Group>
    </Sheet>
  );
}
