import { fitTitle, pickLanguage, type Sentence, type TaskDraft } from '@baton/domain';

import { takeEstimate } from './amounts';
import { type Colleague, takeAssignees } from './assignee';
import { type Vocabulary } from './language';
import { VOCABULARIES } from './languages';
import { type NamedProject, takeProject } from './project';
import { foldInPlace, pattern, Scanner, TAKEN, wholeWords } from './scanner';
import { takeSchedule } from './schedule';

/** What a sentence may refer to, and what it means when it names nothing. */
export interface Workplace {
  members: Colleague[];
  projects: NamedProject[];
  creatorId: string;
  generalProjectId: string;
}

type Utterance = Omit<Sentence, 'companyId'>;

/** Low comes first, because "not urgent" contains "urgent". */
const CUED_PRIORITIES = ['low', 'urgent', 'high'] as const;

/** The language whose words cover most of the text; the interface's has a head start. */
function vocabularyFor(text: string, language: string): Vocabulary {
  const folded = foldInPlace(text);
  const interfaceCode = pickLanguage(language);
  const scored = VOCABULARIES.map((words) => {
    const { common, date, priority, recurrence, person } = words;
    const telling = [
      common,
      person.before,
      person.after,
      person.takesOver,
      date.nextWeek,
      date.endOfWeek,
      date.endOfMonth,
      ...date.nearDays,
      ...date.weekdays,
      ...date.months,
      ...Object.values(priority),
      ...Object.values(recurrence),
    ];
    const covered = folded.match(wholeWords(telling.join('|')))?.join('').length ?? 0;
    return { words, score: covered + (words.code === interfaceCode ? 3.5 : 0) };
  });
  return scored.reduce((best, next) => (next.score > best.score ? next : best)).words;
}

function titleOf(scanner: Scanner, { filler }: Vocabulary): string {
  const opening = pattern(`^(?:[ ,:${TAKEN}]|(?:${filler})\\b)+`).exec(scanner.folded);
  scanner.remove(0, opening?.[0].length ?? 0);
  const title = scanner
    .remainder()
    .replace(pattern(`\\(${TAKEN}+\\)`, 'g'), TAKEN)
    .replace(pattern(`[ ,;:–-]*${TAKEN}[ ,;:.!–${TAKEN}-]*`, 'g'), (gap) =>
      /[,;] $/.test(gap) ? ', ' : ' ',
    )
    .replace(/^[ ,]+|[ ,]+$/g, '');
  if (!/[\p{L}\p{N}]/u.test(title)) return scanner.text;
  // "iPhone" keeps its spelling.
  return title.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}

export function parseSentence(
  { text, language, timeZone, capturedAt }: Utterance,
  workplace: Workplace,
): TaskDraft {
  const scanner = new Scanner(text.normalize('NFC').replace(/\s+/g, ' '));
  const words = vocabularyFor(scanner.text, language);
  const priority = scanner.takeKey(CUED_PRIORITIES, words.priority) ?? 'normal';
  const estimateMinutes = takeEstimate(scanner, words) ?? null;
  // Dates go before names, so that "12 Jan" is not taken for a colleague.
  const schedule = takeSchedule(scanner, words, Date.parse(capturedAt), timeZone);
  const projectId = takeProject(scanner, words, workplace.projects) ?? workplace.generalProjectId;
  const assignees = takeAssignees(scanner, words, workplace.members);
  const isTie = assignees.length > 1;
  return {
    ...fitTitle(titleOf(scanner, words), text),
    ...schedule,
    projectId,
    priority,
    estimateMinutes,
    assigneeId: isTie ? null : (assignees[0] ?? workplace.creatorId),
    assigneeCandidates: isTie ? assignees : [],
  };
}
