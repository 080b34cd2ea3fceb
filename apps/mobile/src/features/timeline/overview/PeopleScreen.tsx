import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedList, Screen } from '@/components/layout';
import { selectWorkloads, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { peopleIn } from '../people';
import { FigureHeadings } from './figures';
import { PERSON_COLUMNS, PersonFigures } from './PersonFigures';

/** Everyone's figures, for a company too big to list on the overview. */
export function PeopleScreen(): ReactNode {
  const t = useT();
  const people = peopleIn(useAppSelector(selectWorkloads));
  return (
    <Screen title={t('timeline.people')} back mode="list">
      <View style={styles.headings}>
        <FigureHeadings columns={PERSON_COLUMNS} />
      </View>
      <View role="list" aria-label={t('timeline.people')} style={styles.list}>
        <GroupedList
          items={people.map((person) => ({ id: person.member.userId, person }))}
          renderRow={({ person }) => <PersonFigures person={person} />}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headings: { paddingHorizontal: spacing.lg },
  list: { flex: 1 },
});
