import {
  HOUR_MS,
  LONG_TIMER_HOURS,
  MINUTE_MS,
  momentOf,
  type TimeEntry,
  toInstant,
  wallClockAt,
} from '@baton/domain';
import { type ReactNode, useState } from 'react';

import { Button, DateField, Group, ListRow, Notice, Sheet, Text, TimeField } from '@/components/ui';
import {
  queueWrite,
  selectIsCompanyLoaded,
  selectNow,
  selectRunningEntry,
  selectTasks,
  selectTimeZone,
  useAppDispatch,
  useAppSelector,
  usePreference,
} from '@/data';
import { useFormat, useT } from '@/i18n';

interface Confirmation {
  entryId: string;
  at: number;
}

/** Asks about a timer that was probably forgotten, and lets its end be corrected. */
export function LongTimerPrompt(): ReactNode {
  const [kept, keep] = usePreference<Confirmation | null>('timerConfirmation', null);
  // Closing the sheet is no answer, so the next run of the app asks again.
  const [dismissedId, dismiss] = useState<string>();
  const entry = useAppSelector((state) => {
    const running = selectIsCompanyLoaded(state) && selectRunningEntry(state);
    if (!running) return undefined;
    const since = kept?.entryId === running.id ? kept.at : Date.parse(running.startedAt);
    return selectNow(state) - since > LONG_TIMER_HOURS * HOUR_MS ? running : undefined;
  });
  if (!entry || entry.id === dismissedId) return null;
  return (
    <EndSheet
      key={entry.id}
      entry={entry}
      onKeep={(at) => keep({ entryId: entry.id, at })}
      onClose={() => dismiss(entry.id)}
    />
  );
}

interface EndSheetProps {
  entry: TimeEntry;
  onKeep: (at: number) => void;
  onClose: () => void;
}

function EndSheet({ entry, onKeep, onClose }: EndSheetProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const timeZone = useAppSelector(selectTimeZone);
  const title = useAppSelector((state) => selectTasks(state).get(entry.taskId)?.title ?? '');
  const [end, setEnd] = useState(() => wallClockAt(now, timeZone));
  const endMoment = momentOf(end.day, end.time, timeZone);
  const minutes = (endMoment - Date.parse(entry.startedAt)) / MINUTE_MS;
  const isInRange = minutes >= 0 && endMoment <= now;
  const stop = (): void =>
    dispatch(queueWrite({ type: 'timer.stop', entryId: entry.id, endedAt: toInstant(endMoment) }));

  return (
    <Sheet title={t('longTimer.title')} onClose={onClose}>
      <Text>{t('longTimer.message', { title, when: format.dateTime(entry.startedAt) })}</Text>
      <Group caption={t('longTimer.end')}>
        <DateField
          label={t('taskFields.date')}
          value={end.day}
          onChange={(day) => setEnd({ ...end, day })}
        />
        <TimeField
          label={t('taskFields.time')}
          value={end.time}
          onChange={(time) => setEnd({ ...end, time })}
        />
        {isInRange && <ListRow label={t('task.timer.total')} value={format.duration(minutes)} />}
      </Group>
      {!isInRange && <Notice tone="danger" message={t('longTimer.outOfRange')} />}
      <Button label={t('task.timer.stop')} disabled={!isInRange} onPress={stop} />
      <Button variant="plain" label={t('longTimer.keep')} onPress={() => onKeep(now)} />
    </Sheet>
  );
}
