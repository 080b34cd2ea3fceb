import IconBell from '@tabler/icons-react-native/IconBell';
import IconChecks from '@tabler/icons-react-native/IconChecks';
import { type ReactNode } from 'react';

import { GroupedList, Screen } from '@/components/layout';
import { EmptyState, IconButton } from '@/components/ui';
import { queueWrite, selectNotifications, useAppDispatch, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { NotificationRow } from './NotificationRow';
import { PermissionNotice } from './PermissionNotice';

export function NotificationsScreen(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const notifications = [...useAppSelector(selectNotifications).values()].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
  const unreadIds = notifications.filter(({ read }) => !read).map(({ id }) => id);
  const markAllRead = (): void =>
    dispatch(queueWrite({ type: 'notification.read', ids: unreadIds }));
  return (
    <Screen
      title={t('notifications.heading')}
      mode="list"
      actions={
        unreadIds.length > 0 && (
          <IconButton
            icon={IconChecks}
            label={t('notifications.markAllRead')}
            variant="fill"
            onPress={markAllRead}
          />
        )
      }
    >
      <PermissionNotice />
      <GroupedList
        tab
        items={notifications}
        renderRow={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            icon={IconBell}
            title={t('notifications.empty')}
            message={t('notifications.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
