import { type ReactNode, useState } from 'react';

import { AssigneeSheet, ProjectSheet, useMemberName, useProjectName } from '@/components/task';
import { Button, Group, ListRow, Sheet, Toggle } from '@/components/ui';
import { useT } from '@/i18n';

import { type Filters } from './people';

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onChange, onClose }: Props): ReactNode {
  const t = useT();
  const nameOf = useMemberName();
  const projectNameOf = useProjectName();
  const [choosing, setChoosing] = useState<'person' | 'project' | null>(null);
  return (
    <Sheet
      title={t('timeline.filters.title')}
      onClose={onClose}
      submit={{ label: t('common.done'), onPress: onClose }}
    >
      <Group>
        <ListRow
          label={t('taskFields.project')}
          value={
            filters.projectId ? projectNameOf(filters.projectId) : t('timeline.filters.allProjects')
          }
          onPress={() => setChoosing('project')}
        />
        <ListRow
          label={t('timeline.filters.person')}
          value={filters.userId ? nameOf(filters.userId) : t('timeline.filters.everyone')}
          onPress={() => setChoosing('person')}
        />
        <ListRow
          label={t('timeline.filters.atRiskOnly')}
          trailing={
            <Toggle
              label={t('timeline.filters.atRiskOnly')}
              value={filters.atRiskOnly ?? false}
              onChange={(atRiskOnly) => onChange({ ...filters, atRiskOnly })}
            />
          }
        />
      </Group>
      <Button
        label={t('timeline.filters.clear')}
        variant="secondary"
        onPress={() => onChange({})}
      />
      {choosing === 'project' && (
        <ProjectSheet
          value={filters.projectId ?? null}
          onSelect={(projectId) => onChange({ ...filters, projectId })}
          onClose={() => setChoosing(null)}
        />
      )}
      {choosing === 'person' && (
        <AssigneeSheet
          title={t('timeline.filters.person')}
          value={filters.userId ?? null}
          onSelect={(userId) => onChange({ ...filters, userId })}
          onClose={() => setChoosing(null)}
        />
      )}
    </Sheet>
  );
}
