import { selectProjects, useAppSelector } from '@/data';
import { useT } from '@/i18n';

/** The server names every company's first project "General". Until renamed, it is translated. */
export function useProjectName(): (projectId: string) => string {
  const t = useT();
  const projects = useAppSelector(selectProjects);
  return (projectId) => {
    const project = projects.get(projectId);
    return project?.isGeneral && project.name === 'General'
      ? t('projects.general')
      : (project?.name ?? '');
  };
}
