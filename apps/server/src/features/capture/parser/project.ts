import { type Project } from '@baton/domain';

import { mayOccurIn, partsOfName, stemsOf, type Word, wordsIn } from './names';
import { CLAUSE_START, isPhrase } from './phrases';
import { type Scanner, type Span, widen } from './scanner';
import { type Vocabulary } from './vocabulary';

export type NamedProject = Pick<Project, 'id' | 'name' | 'isGeneral'>;

interface Naming extends Span {
  project: NamedProject;
  wordCount: number;
  isExact: boolean;
}

function spells(word: Word | undefined, part: string, { project }: Vocabulary): boolean {
  const { endings } = project;
  if (!word || !endings) return word?.text === part;
  const inflects = (stem: string): boolean =>
    word.text.startsWith(stem) && isPhrase(word.text.slice(stem.length), endings);
  const stems = stemsOf(part, word.text).map((stem) => stem.replace(/[aeoy]$/, ''));
  return word.text === part || stems.some(inflects);
}

function namingsIn(scanner: Scanner, words: Vocabulary, projects: NamedProject[]): Naming[] {
  const sentence = wordsIn(scanner.folded);
  const byName = projects
    .filter(({ name }) => mayOccurIn(scanner.folded, name))
    .flatMap((project) => {
      const parts = partsOfName(project.name);
      return sentence.flatMap((word, at) => {
        if (!parts.every((part, step) => spells(sentence[at + step], part, words))) return [];
        const span = widen(word, undefined, sentence[at + parts.length - 1]);
        return [{ ...span, project, wordCount: parts.length, isExact: word.text === parts[0] }];
      });
    });
  const general = projects.find(({ isGeneral }) => isGeneral);
  if (!general) return byName;
  const translated = scanner.find(words.project.general);
  return [
    ...byName,
    ...translated.map((span) => ({ ...span, project: general, wordCount: 1, isExact: false })),
  ];
}

/** The name with its label ("in project Web", "for Web", "#web"), or alone between punctuation. */
function tagOf(scanner: Scanner, naming: Naming, words: Vocabulary): Span | undefined {
  const { project, date, person } = words;
  const label = scanner.behind(naming.start, `#|((${project.lead}) )?(${project.noun}):?`);
  if (label) return widen(naming, label);
  const isBracketed = scanner.behind(naming.start, '\\[') && scanner.folded[naming.end] === ']';
  if (isBracketed) return { start: naming.start - 1, end: naming.end + 1 };
  const tag = scanner.behind(naming.start, project.tag);
  const lead = tag ?? scanner.behind(naming.start, project.lead);
  const noun = scanner.ahead(naming.end, project.noun);
  const span = widen(naming, lead, noun);
  if (scanner.opensClause(span) && (lead ?? scanner.endsClause(span))) return span;
  // "Task for Eva in Web: …"
  const heading = `${CLAUSE_START}(${person.assigns})( \\w+){0,2}`;
  if (lead && scanner.folded[span.end] === ':' && scanner.behind(span.start, heading)) return span;
  const endsPhrase =
    scanner.endsClause(span) ||
    scanner.ahead(span.end, `${date.by}|${date.on}|${date.for}|${date.within}`);
  return (tag ?? (lead && noun)) && endsPhrase ? span : undefined;
}

/** The project named. A tag beats a name in the sentence proper, which stays in the title. */
export function takeProject(
  scanner: Scanner,
  words: Vocabulary,
  projects: NamedProject[],
): string | undefined {
  const [best] = namingsIn(scanner, words, projects)
    .map((naming) => ({ ...naming, tag: tagOf(scanner, naming, words) }))
    .filter(({ project, tag }) => tag ?? !project.isGeneral)
    .sort(
      (a, b) =>
        Number(!a.tag) - Number(!b.tag) ||
        b.wordCount - a.wordCount ||
        Number(b.isExact) - Number(a.isExact),
    );
  if (best?.tag) scanner.take(best.tag);
  // The words of "May campaign" or "Urgent repairs" mean nothing else.
  else if (best && best.wordCount > 1) scanner.keep(best);
  return best?.project.id;
}
