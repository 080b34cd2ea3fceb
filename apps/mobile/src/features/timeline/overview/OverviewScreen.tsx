import { type Workload } from '@baton/domain';
import { router } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/layout';
import { compareProjects, useProjectName } from '@/components/task';
import { Button, Group, ListRow } from '@/components/ui';
import { selectProjects, selectWorkloads, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { spacing } from '@/theme';

import { countOf, countsByProject } from '../counts';
import { openCounted } from '../links';
import { peopleIn } from '../people';
import { TimelineFrame } from '../TimelineFrame';
import { useFrameWidth } from '../useFrameWidth';
import { Figure, FigureHeadings } from './figures';
import { PERSON_COLUMNS, PersonFigures } from './PersonFigures';
import { Totals } from './Totals';

/** More would push the blind spots and the projects out of reach. */
const MOST_PEOPLE = 8;
const PEOPLE_ON_FIRST_SCREEN = 6;
const PROJECT_COLUMNS = ['open', 'atRisk'] as const;

interface SectionProps {
  people: Workload[];
}

export function OverviewScreen(): ReactNode {
  const { isWide } = useFrameWidth();
  const paddingBottom = useBottomInset(true);
  const people = peopleIn(useAppSelector(selectWorkloads));
  // What lies below a phone's first screen is drawn just after it.
  const isWhole = useDeferredValue(true, isWide || people.length < PEOPLE_ON_FIRST_SCREEN);
  return (
    <TimelineFrame view="/overview">
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.sections, styles.page, { paddingBottom }]}
      >
        <Totals people={people} />
        <View style={[styles.sections, isWide && styles.columns]}>
          <View style={isWide && styles.mainColumn}>
            <People people={people} shown={isWhole ? MOST_PEOPLE : PEOPLE_ON_FIRST_SCREEN} />
          </View>
          {isWhole && (
            <View style={[styles.sections, isWide && styles.sideColumn]}>
              <BlindSpots people={people} />
              <Projects people={people} />
            </View>
          )}
        </View>
      </ScrollView>
    </TimelineFrame>
  );
}

function People({ people, shown }: SectionProps & { shown: number }): ReactNode {
  const t = useT();
  return (
    <>
      <FigureHeadings caption={t('timeline.people')} columns={PERSON_COLUMNS} />
      <View role="list" aria-label={t('timeline.people')}>
        <Group>
          {people.slice(0, shown).map((person) => (
            <PersonFigures key={person.member.userId} person={person} />
          ))}
        </Group>
      </View>
      {people.length > MOST_PEOPLE && (
        <Button
          label={`${t('timeline.everyone')} (${people.length})`}
          variant="secondary"
          compact
          style={styles.everyone}
          onPress={() => router.push('/people')}
        />
      )}
    </>
  );
}

function BlindSpots({ people }: SectionProps): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Group caption={t('timeline.blindSpots')}>
      {(['noEstimate', 'noDeadline'] as const).map((kind) => (
        <ListRow
          key={kind}
          label={t(`timeline.counts.${kind}`)}
          value={format.number(countOf(people, kind))}
          onPress={() => openCounted(kind)}
        />
      ))}
    </Group>
  );
}

function Projects({ people }: SectionProps): ReactNode {
  const t = useT();
  const nameOf = useProjectName();
  const counts = {
    open: countsByProject(people, 'open'),
    atRisk: countsByProject(people, 'atRisk'),
  };
  const projects = [...useAppSelector(selectProjects).values()]
    .filter(({ id, archived }) => !archived || counts.open.has(id))
    .sort(compareProjects);
  return (
    <View>
      <FigureHeadings caption={t('timeline.projects')} columns={PROJECT_COLUMNS} />
      <View role="list" aria-label={t('timeline.projects')}>
        <Group>
          {projects.map(({ id }) => (
            <View key={id} role="listitem">
              <ListRow
                label={nameOf(id)}
                onPress={() => router.push(`/project/${id}`)}
                trailing={PROJECT_COLUMNS.map((kind) => (
                  <Figure
                    key={kind}
                    owner={nameOf(id)}
                    column={kind}
                    value={counts[kind].get(id) ?? 0}
                    onPress={() => openCounted(kind, { projectId: id })}
                  />
                ))}
              />
            </View>
          ))}
        </Group>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: spacing.sm },
  sections: { gap: spacing.lg },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  mainColumn: { flex: 3 },
  sideColumn: { flex: 2 },
  everyone: { marginTop: spacing.sm },
});
