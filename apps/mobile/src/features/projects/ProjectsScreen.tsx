import { isAdmin, type Task } from '@baton/domain';
import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconFolder from '@tabler/icons-react-native/IconFolder';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { GroupedList, Screen } from '@/components/layout';
import { compareProjects, useProjectName } from '@/components/task';
import { IconButton, ListRow } from '@/components/ui';
import { selectMe, selectOpenTasks, selectProjects, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { ProjectEditor } from './ProjectEditor';

function countsByProject(tasks: Task[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { projectId } of tasks) counts.set(projectId, (counts.get(projectId) ?? 0) + 1);
  return counts;
}

export function ProjectsScreen(): ReactNode {
  const t = useT();
  const nameOf = useProjectName();
  const canManage = isAdmin(useAppSelector(selectMe));
  const projects = [...useAppSelector(selectProjects).values()].sort(compareProjects);
  const openCounts = countsByProject(useAppSelector(selectOpenTasks));
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Screen
      title={t('projects.heading')}
      mode="list"
      actions={
        canManage && (
          <IconButton
            icon={IconPlus}
            label={t('projects.create')}
            variant="fill"
            onPress={() => setIsCreating(true)}
          />
        )
      }
    >
      <GroupedList
        tab
        items={projects}
        renderRow={({ id, archived }) => (
          <ListRow
            icon={archived ? IconArchive : IconFolder}
            label={nameOf(id)}
            subtitle={t('projects.openTasks', { count: openCounts.get(id) ?? 0 })}
            value={archived ? t('projects.archived') : undefined}
            onPress={() => router.push(`/project/${id}`)}
          />
        )}
      />
      {isCreating && <ProjectEditor onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
