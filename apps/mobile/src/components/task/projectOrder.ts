import { type Project } from '@baton/domain';

import { compareNames } from '@/lib/compareNames';

/** General first, archived projects last, the rest by name. */
export function compareProjects(a: Project, b: Project): number {
  return (
    Number(b.isGeneral) - Number(a.isGeneral) ||
    Number(a.archived) - Number(b.archived) ||
    compareNames(a.name, b.name)
  );
}
