import { type Project } from '@baton/domain';

/** General first, archived projects last, the rest by name. */
export function compareProjects(a: Project, b: Project): number {
  return (
    Number(b.isGeneral) - Number(a.isGeneral) ||
    Number(a.archived) - Number(b.archived) ||
    a.name.localeCompare(b.name)
  );
}
