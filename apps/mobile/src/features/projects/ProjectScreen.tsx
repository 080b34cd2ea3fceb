import { isAdmin, isClosed, type Task, TASK_STATUSES, type TaskStatus } from '@baton/domain';
import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GroupedList, Screen } from '@/components/layout';
import { compareListedTasks, TaskListRow, useProjectName } from '@/components/task';
import { Chip, EmptyState, IconButton, Notice } from '@/components/ui';
import { selectMe, selectProjects, selectTasks, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { OlderTasks } from './OlderTasks';
import { ProjectEditor } from './ProjectEditor';

/** Null stands for every status that is not closed. */
type Filter = TaskStatus | null;

function withStatus(tasks: Task[], filter: Filter): Task[] {
  return tasks.filter((task) => (filter ? task.status === filter : !isClosed(task)));
}

function isClosedFilter(filter: Filter): filter is TaskStatus {
  return filter !== null && isClosed({ status: filter });
}

export function ProjectScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const canManage = isAdmin(useAppSelector(selectMe));
  const project = useAppSelector((state) => selectProjects(state).get(id));
  const name = useProjectName()(id);
  const tasks = [...useAppSelector(selectTasks).values()].filter((task) => task.projectId === id);
  const [filter, setFilter] = useState<Filter>(null);
  const [isEditing, setIsEditing] = useState(false);

  function labelOf(status: Filter): string {
    const label = t(status ? `taskFields.statuses.${status}` : 'projects.allOpen');
    // The device holds only some of the closed tasks, so their number would mislead.
    return isClosedFilter(status) ? label : `${label} ${withStatus(tasks, status).length}`;
  }

  if (!project)
    return (
      <Screen back>
        <EmptyState title={t('projects.missing')} />
      </Screen>
    );
  return (
    <Screen
      title={name}
      back
      mode="list"
      actions={
        canManage && (
          <IconButton
            icon={IconPencil}
            label={t('projects.edit')}
            variant="fill"
            onPress={() => setIsEditing(true)}
          />
        )
      }
    >
      {project.archived && (
        <View style={styles.gutter}>
          <Notice icon={IconArchive} message={t('projects.archivedNotice')} />
        </View>
      )}
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.gutter}
        >
          {[null, ...TASK_STATUSES].map((status) => (
            <Chip
              key={status ?? 'all'}
              label={labelOf(status)}
              selected={status === filter}
              onPress={() => setFilter(status)}
            />
          ))}
        </ScrollView>
      </View>
      <GroupedList
        key={filter}
        items={withStatus(tasks, filter).sort(compareListedTasks)}
        renderRow={(task) => <TaskListRow task={task} />}
        empty={
          isClosedFilter(filter) ? (
            <EmptyState title={t('projects.noneRecent')} />
          ) : (
            <EmptyState title={t('projects.empty')} message={t('projects.emptyHint', { name })} />
          )
        }
        footer={isClosedFilter(filter) ? <OlderTasks projectId={id} status={filter} /> : undefined}
      />
      {isEditing && <ProjectEditor project={project} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutter: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
