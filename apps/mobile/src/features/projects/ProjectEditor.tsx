import { foldText, LIMITS, type Project } from '@baton/domain';
import { type ReactNode, useState } from 'react';

import { useProjectName } from '@/components/task';
import { Button, Sheet, TextField } from '@/components/ui';
import {
  newId,
  queueWrite,
  selectProjects,
  useAppDispatch,
  useAppSelector,
  useDraft,
} from '@/data';
import { useT } from '@/i18n';

interface Props {
  /** Without one, it creates a project. */
  project?: Project;
  onClose: () => void;
}

export function ProjectEditor({ project, onClose }: Props): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const projects = useAppSelector(selectProjects);
  const nameOf = useProjectName();
  const shownName = project ? nameOf(project.id) : '';
  const [draft, setDraft] = useDraft(`project/${project?.id ?? 'new'}`);
  const [typed, setTyped] = useState(draft || shownName);
  const name = typed.trim();
  const isTaken = [...projects.values()].some(
    (other) =>
      !other.archived &&
      other.id !== project?.id &&
      [other.name, nameOf(other.id)].map(foldText).includes(foldText(name)),
  );
  const canSave = name !== '' && !isTaken;

  const save = (): void => {
    if (!canSave) return;
    if (!project)
      dispatch(queueWrite({ type: 'project.create', project: { id: dispatch(newId()), name } }));
    else if (name !== shownName)
      dispatch(queueWrite({ type: 'project.edit', projectId: project.id, changes: { name } }));
    setDraft('');
    onClose();
  };
  const toggleArchived = ({ id, archived }: Project): void => {
    dispatch(queueWrite({ type: 'project.edit', projectId: id, changes: { archived: !archived } }));
    onClose();
  };
  return (
    <Sheet
      title={t(project ? 'projects.edit' : 'projects.create')}
      onClose={onClose}
      submit={{ label: t('common.save'), onPress: save, disabled: !canSave }}
    >
      <TextField
        label={t('projects.name')}
        autoFocus={!project}
        maxLength={LIMITS.projectName}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setDraft(text);
        }}
        onSubmitEditing={save}
        error={isTaken ? t('errors.name_taken') : null}
      />
      {project && !project.isGeneral && (
        <Button
          label={t(project.archived ? 'projects.restore' : 'projects.archive')}
          variant="secondary"
          onPress={() => toggleArchived(project)}
        />
      )}
    </Sheet>
  );
}
