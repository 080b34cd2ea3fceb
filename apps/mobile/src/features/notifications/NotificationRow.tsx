import { type Notification, type NotificationType } from '@baton/domain';
import { type Icon } from '@tabler/icons-react-native';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconBellRinging from '@tabler/icons-react-native/IconBellRinging';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconCreditCard from '@tabler/icons-react-native/IconCreditCard';
import IconListNumbers from '@tabler/icons-react-native/IconListNumbers';
import IconMessageCheck from '@tabler/icons-react-native/IconMessageCheck';
import IconMessageQuestion from '@tabler/icons-react-native/IconMessageQuestion';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconUserShare from '@tabler/icons-react-native/IconUserShare';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMemberName } from '@/components/task';
import { Glyph, Tappable, Text } from '@/components/ui';
import { queueWrite, selectNow, useAppDispatch, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

import { headlineKeyOf, pathOf } from './wording';

const ICONS: Record<NotificationType, Icon> = {
  assigned: IconUserShare,
  changed: IconPencil,
  due_soon: IconClock,
  overdue: IconAlertTriangle,
  input_requested: IconMessageQuestion,
  input_answered: IconMessageCheck,
  plan_reminder: IconListNumbers,
  reminder: IconBellRinging,
  subscription: IconCreditCard,
};

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const nameOf = useMemberName();
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const { id, type, taskTitle, actorId, read, timeSensitive, createdAt } = notification;
  const news = t(headlineKeyOf(notification), { name: nameOf(actorId) });

  const open = (): void => {
    if (!read) dispatch(queueWrite({ type: 'notification.read', ids: [id] }));
    router.navigate(pathOf(notification));
  };
  return (
    <Tappable onPress={open} style={styles.row}>
      <Glyph icon={ICONS[type]} color={timeSensitive ? 'danger' : 'textMuted'} />
      <View style={styles.texts}>
        <Text
          variant={read ? 'body' : 'label'}
          color={read ? 'textMuted' : 'text'}
          numberOfLines={taskTitle ? 2 : undefined}
        >
          {taskTitle ?? news}
        </Text>
        {taskTitle ? (
          <Text variant="detail" color="textMuted">
            {news}
          </Text>
        ) : null}
        <Text variant="caption" color="textMuted">
          {timeSensitive && (
            <Text variant="caption" color="danger">{`${t('notifications.timeSensitive')} · `}</Text>
          )}
          {format.ago(createdAt, now)}
        </Text>
      </View>
      {!read && (
        <View
          role="img"
          aria-label={t('notifications.unread')}
          style={[styles.dot, { backgroundColor: colors.accent }]}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  dot: { width: spacing.sm, height: spacing.sm, marginTop: spacing.sm, borderRadius: radii.pill },
});
