import { type Project } from '@baton/domain';

import { type Vocabulary } from './language';
import { fitOfName, partsOfName, wordsIn } from './names';
import { pattern, type Scanner, TAKEN } from './scanner';

export type NamedProject = Pick<Project, 'id' | 'name'>;

/** The project named. Its name stays in the title where it is part of the sentence proper. */
export function takeProject(
  scanner: Scanner,
  { projectLead, person }: Vocabulary,
  projects: NamedProject[],
): string | undefined {
  const { folded } = scanner;
  const words = wordsIn(folded);
  const [named] = projects
    .flatMap(({ id, name }) => {
      const parts = partsOfName(name);
      return words.flatMap(({ start }, at) => {
        const fit = fitOfName(words, at, parts, person.endings);
        return fit ? [{ id, fit, start, end: words[at + parts.length - 1]?.end ?? start }] : [];
      });
    })
    .sort((a, b) => b.fit - a.fit);
  if (!named) return undefined;

  const before = folded.slice(0, named.start);
  const label = pattern(`(?:#|\\b(?:${projectLead}):? )$`).exec(before);
  const isSetApart =
    pattern(`(?:^|[,;:(–${TAKEN}-]) ?$`).test(before) &&
    pattern(`^ ?(?:$|[,;:.)–${TAKEN}-])`).test(folded.slice(named.end));
  if (label ?? isSetApart) scanner.remove(label?.index ?? named.start, named.end);
  return named.id;
}
