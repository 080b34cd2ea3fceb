import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { useBottomInset } from '@/components/layout';
import { compareProjects } from '@/components/task';
import { Group, GroupCell, ListRow } from '@/components/ui';
import { selectProjects, selectRisks, selectWorkloads, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { openTasksIn, tasksCounted } from '../counts';
import { openCounted } from '../links';
import { peopleIn } from '../people';
import { TimelineFrame } from '../TimelineFrame';
import { Figure, FigureHeadings } from './figures';
import { PersonFigures } from './PersonFigures';
import { Totals } from './Totals';

export function OverviewScreen(): ReactNode {
  const t = useT();
  const paddingBottom = useBottomInset(true);
  const people = peopleIn(useAppSelector(selectWorkloads));
  const columns = [t('timeline.counts.open'), t('timeline.counts.overdue'), t('timeline.hours')];
  return (
    <TimelineFrame view="/overview">
      <FlashList
        data={people}
        keyExtractor={({ member }) => member.userId}
        renderItem={({ item, index }) => (
          <GroupCell index={index} count={people.length}>
            <PersonFigures person={item} />
          </GroupCell>
        )}
        ListHeaderComponent={
          <>
            <Totals />
            <FigureHeadings caption={t('timeline.people')} columns={columns} />
          </>
        }
        ListFooterComponent={<BlindSpotsAndProjects />}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: spacing.sm, paddingBottom }}
      />
    </TimelineFrame>
  );
}

const PROJECT_COLUMNS = ['open', 'atRisk'] as const;

function BlindSpotsAndProjects(): ReactNode {
  const t = useT();
  const risks = useAppSelector(selectRisks);
  const tasks = openTasksIn(useAppSelector(selectWorkloads));
  const projects = [...useAppSelector(selectProjects).values()]
    .sort(compareProjects)
    .map((project) => ({
      project,
      open: tasks.filter(({ projectId }) => projectId === project.id),
    }))
    .filter(({ project, open }) => !project.archived || open.length > 0);
  return (
    <>
      <FigureHeadings caption={t('timeline.blindSpots')} />
      <Group>
        {(['noEstimate', 'noDeadline'] as const).map((kind) => (
          <ListRow
            key={kind}
            label={t(`timeline.counts.${kind}`)}
            value={String(tasksCounted(kind, tasks, risks).length)}
            onPress={() => openCounted(kind)}
          />
        ))}
      </Group>
      <FigureHeadings
        caption={t('timeline.projects')}
        columns={PROJECT_COLUMNS.map((kind) => t(`timeline.counts.${kind}`))}
      />
      <Group>
        {projects.map(({ project, open }) => (
          <ListRow
            key={project.id}
            label={project.name}
            onPress={() => router.push(`/project/${project.id}`)}
            trailing={PROJECT_COLUMNS.map((kind) => (
              <Figure
                key={kind}
                owner={project.name}
                label={t(`timeline.counts.${kind}`)}
                value={tasksCounted(kind, open, risks).length}
                isWarning={kind === 'atRisk'}
                onPress={() => openCounted(kind, { projectId: project.id })}
              />
            ))}
          />
        ))}
      </Group>
    </>
  );
}
