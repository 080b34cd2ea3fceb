import { isClosed } from '@baton/domain';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedList, Screen } from '@/components/layout';
import { TaskListRow, useProjectName } from '@/components/task';
import { EmptyState, IconButton, Text, TextField } from '@/components/ui';
import {
  selectMembers,
  selectOpenTasks,
  selectProjects,
  selectTasks,
  useAppSelector,
} from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { findTasks, MOST_RESULTS } from './findTasks';

export function SearchScreen(): ReactNode {
  const t = useT();
  const [query, setQuery] = useState('');
  return (
    <Screen title={t('common.search')} mode="list">
      <View style={styles.field}>
        <TextField
          label={t('search.field')}
          hideLabel
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
          trailing={
            query !== '' && (
              <IconButton icon={IconX} label={t('search.clear')} onPress={() => setQuery('')} />
            )
          }
        />
      </View>
      <Results query={useDeferredValue(query.trim())} />
    </Screen>
  );
}

function Results({ query }: { query: string }): ReactNode {
  const t = useT();
  const open = useAppSelector(selectOpenTasks);
  const closed = useAppSelector(selectTasks).where(isClosed);
  const members = useAppSelector(selectMembers);
  const projects = useAppSelector(selectProjects);
  const projectNameOf = useProjectName();
  const namesById = new Map([
    ...[...members.values()].map(({ userId, displayName }) => [userId, displayName] as const),
    ...[...projects.keys()].map((id) => [id, projectNameOf(id)] as const),
  ]);
  const found = findTasks({ open, closed }, namesById, query);
  return (
    <GroupedList
      tab
      items={found}
      renderRow={(task) => <TaskListRow task={task} />}
      footer={
        found.length === MOST_RESULTS ? (
          <Text variant="detail" color="textMuted" centered style={styles.note}>
            {t('search.more', { count: MOST_RESULTS })}
          </Text>
        ) : undefined
      }
      empty={
        <EmptyState
          icon={IconSearch}
          title={t(query ? 'search.empty' : 'search.prompt')}
          message={t(query ? 'search.emptyHint' : 'search.promptHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
