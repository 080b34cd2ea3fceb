import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { GroupedList, Screen } from '@/components/layout';
import { openTask, useMemberName } from '@/components/task';
import { EmptyState, ListRow } from '@/components/ui';
import { selectTasks, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';

import { useLoggedWeek } from './useLoggedWeek';

/** The time entries behind a week's or a day's hours. */
export function HoursScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const params = useLocalSearchParams<{ userId?: string; day?: string }>();
  const tasks = useAppSelector(selectTasks);
  const week = useLoggedWeek(params.userId);
  const day = week.days.find((known) => known === params.day);
  const title = day
    ? t('timeline.loggedOn', { day: format.day(day, 'withWeekday') })
    : t('timeline.loggedThisWeek');
  return (
    <Screen title={title} back mode="list">
      <GroupedList
        items={day ? week.entriesOn(day) : week.entries}
        renderRow={(entry) => (
          <ListRow
            label={tasks.get(entry.taskId)?.title ?? t('timeline.olderTask')}
            subtitle={[
              nameOf(entry.userId),
              format.dateTime(entry.startedAt),
              !entry.endedAt && t('timeline.running'),
            ]
              .filter(Boolean)
              .join(' · ')}
            value={format.duration(entry.minutesCounted)}
            onPress={() => openTask(entry.taskId)}
          />
        )}
        empty={<EmptyState title={t('timeline.noHours')} message={t('timeline.noHoursHint')} />}
      />
    </Screen>
  );
}
