import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { GroupedList, Screen } from '@/components/layout';
import { openTask, useMemberName } from '@/components/task';
import { EmptyState, ListRow } from '@/components/ui';
import { selectTasks, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';

import { entriesOf, selectWeekEntries } from './weekEntries';

/** The time entries behind a week's hours. */
export function HoursScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const { userId } = useLocalSearchParams<{ userId?: string }>();
  const tasks = useAppSelector(selectTasks);
  const entries = entriesOf(useAppSelector(selectWeekEntries), userId);
  return (
    <Screen title={t('timeline.loggedThisWeek')} back mode="list">
      <GroupedList
        items={entries}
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
            value={format.duration(entry.minutesThisWeek)}
            onPress={() => openTask(entry.taskId)}
          />
        )}
        empty={<EmptyState title={t('timeline.noHours')} message={t('timeline.noHoursHint')} />}
      />
    </Screen>
  );
}
