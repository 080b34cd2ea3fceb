import IconCloudCheck from '@tabler/icons-react-native/IconCloudCheck';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout';
import { Button, Card, EmptyState, Text, useConfirm } from '@/components/ui';
import {
  discardEntry,
  type OutboxEntry,
  retryEntries,
  selectSetAsideEntries,
  selectTasks,
  selectWaitingEntries,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { errorKey, useT } from '@/i18n';
import { spacing } from '@/theme';

import { typedTextOf, WRITE_LABELS } from './describeWrite';

export function UnsentScreen(): ReactNode {
  const t = useT();
  const setAside = useAppSelector(selectSetAsideEntries);
  const waiting = useAppSelector(selectWaitingEntries);
  return (
    <Screen title={t('sync.title')} back>
      {setAside.map((entry) => (
        <EntryCard
          key={entry.id}
          entry={entry}
          reason={t(entry.refusal ? errorKey(entry.refusal) : 'sync.blocked')}
        />
      ))}
      {waiting.map((entry) => (
        <EntryCard key={entry.id} entry={entry} reason={t('sync.waiting')} />
      ))}
      {setAside.length + waiting.length === 0 && (
        <EmptyState icon={IconCloudCheck} title={t('sync.allSent')} />
      )}
    </Screen>
  );
}

function EntryCard({ entry, reason }: { entry: OutboxEntry; reason: string }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { write } = entry;
  const taskTitle = useAppSelector((state) =>
    'taskId' in write ? selectTasks(state).get(write.taskId)?.title : undefined,
  );
  const typed = typedTextOf(write).join('\n');

  async function discard(): Promise<void> {
    const question = { title: t('sync.discardTitle'), message: t('sync.discardMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.discard'), destructive: true }))
      dispatch(discardEntry(entry));
  }

  return (
    <Card>
      <Text variant="detail" color="textMuted">
        {[t(WRITE_LABELS[write.type]), taskTitle].filter(Boolean).join(' · ')}
      </Text>
      {typed ? <Text selectable>{typed}</Text> : null}
      <Text variant="detail" color={entry.refusal ? 'danger' : 'textMuted'}>
        {reason}
      </Text>
      {entry.refusal && (
        <View style={styles.actions}>
          <Button
            compact
            label={t('common.retry')}
            onPress={() => dispatch(retryEntries([entry]))}
          />
          <Button compact variant="danger" label={t('common.discard')} onPress={discard} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
