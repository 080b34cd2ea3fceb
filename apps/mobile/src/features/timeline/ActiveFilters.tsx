import IconX from '@tabler/icons-react-native/IconX';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMemberName, useProjectName } from '@/components/task';
import { Chip } from '@/components/ui';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { type Filters } from './people';

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

/** Says what the timeline is narrowed to, with a chip to remove each filter. */
export function ActiveFilters({ filters, onChange }: Props): ReactNode {
  const t = useT();
  const nameOf = useMemberName();
  const projectNameOf = useProjectName();
  const active = Object.entries({
    projectId: filters.projectId && projectNameOf(filters.projectId),
    userId: filters.userId && nameOf(filters.userId),
    atRiskOnly: filters.atRiskOnly && t('timeline.filters.atRiskOnly'),
  }).flatMap(([filter, name]) => (name ? { filter, name } : []));
  if (active.length === 0) return null;
  return (
    <View style={styles.chips}>
      {active.map(({ filter, name }) => (
        <Chip
          key={filter}
          label={name}
          icon={IconX}
          tone="info"
          aria-label={t('timeline.filters.remove', { name })}
          onPress={() => onChange({ ...filters, [filter]: undefined })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
