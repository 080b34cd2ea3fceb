import IconCloudCheck from '@tabler/icons-react-native/IconCloudCheck';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, useBottomInset } from '@/components/layout';
import { Button, Card, EmptyState, List, Text, useConfirm } from '@/components/ui';
import {
  discardEntry,
  type OutboxEntry,
  retryEntries,
  selectFormerCompanies,
  selectTasks,
  selectWaitingEntries,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { errorKey, type TranslationKey, useT } from '@/i18n';
import { spacing } from '@/theme';

import { typedTextOf, WRITE_LABELS } from './describeWrite';
import { EditedFields } from './EditedFields';
import { FormerCompanies } from './FormerCompanies';
import { selectEntriesToReview } from './selectors';

export function UnsentScreen(): ReactNode {
  const t = useT();
  const setAside = useAppSelector(selectEntriesToReview);
  const hasFormerCompany = useAppSelector(selectFormerCompanies).length > 0;
  const waiting = useAppSelector(selectWaitingEntries);
  const paddingBottom = useBottomInset(false);
  const reasonOf = (entry: OutboxEntry): TranslationKey => {
    if (entry.refusal) return errorKey(entry.refusal);
    return setAside.includes(entry) ? 'sync.blocked' : 'sync.waiting';
  };
  return (
    <Screen title={t('sync.title')} back mode="list">
      <List
        data={[...setAside, ...waiting]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.entry}>
            <EntryCard entry={item} reason={t(reasonOf(item))} />
          </View>
        )}
        ListHeaderComponent={FormerCompanies}
        ListEmptyComponent={
          hasFormerCompany ? null : <EmptyState icon={IconCloudCheck} title={t('sync.allSent')} />
        }
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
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
      {write.type === 'task.edit' && <EditedFields changes={write.changes} />}
      {typed ? <Text selectable>{typed}</Text> : null}
      <Text variant="detail" color={entry.refusal ? 'danger' : 'textMuted'}>
        {reason}
      </Text>
      {entry.refusal === 'subscription_required' && (
        <Text variant="detail" color="textMuted">
          {t('sync.sentAfterPurchase')}
        </Text>
      )}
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
  entry: { paddingTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
