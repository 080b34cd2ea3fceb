import { fitTitle, type Sentence, type TaskDraft, withoutListMark } from '@baton/domain';

import { type Colleague } from './assignee/mentions';
import { takeAssignees } from './assignee/takeAssignees';
import { detectLanguage } from './detectLanguage';
import { takeBareEstimate, takeIntroducedEstimate } from './durations';
import { takePriority } from './priority';
import { type NamedProject, takeProject } from './project';
import { Scanner } from './scanner';
import { takeSchedule } from './schedule/takeSchedule';
import { takeNumbering, takeOpeners, titleOf } from './title';

/** What a sentence may refer to, and what it means when it names nothing. */
export interface Workplace {
  members: Colleague[];
  projects: NamedProject[];
  creatorId: string;
  generalProjectId: string;
}

const ADDRESS = /(?<!\S)(?:https?:\/\/\S+|www\.\S+|[^\s@]+@\S+\.\w+)/g;
const QUOTATION = /["„“«][^"„“”«»]{1,80}["“”»]/g;

/** Links, e-mail addresses and quotations are the user's text, whatever words they hold. */
function keepVerbatim(scanner: Scanner, expression: RegExp): void {
  for (const { 0: text, index } of scanner.text.matchAll(expression)) {
    if (text !== scanner.text) scanner.keep({ start: index, end: index + text.length });
  }
}

export function parseSentence(
  { text, language, timeZone, capturedAt }: Omit<Sentence, 'companyId'>,
  workplace: Workplace,
): TaskDraft {
  const scanner = new Scanner(withoutListMark(text));
  keepVerbatim(scanner, ADDRESS);
  const words = detectLanguage(scanner, language);
  const projectId = takeProject(scanner, words, workplace.projects);
  keepVerbatim(scanner, QUOTATION);
  const priority = takePriority(scanner, words);
  const estimate = takeIntroducedEstimate(scanner, words);
  // Dates go before names, so that "12 Jan" is not taken for a colleague.
  const schedule = takeSchedule(scanner, words, Date.parse(capturedAt), timeZone);
  const estimateMinutes = estimate ?? takeBareEstimate(scanner, words) ?? null;
  takeNumbering(scanner, words);
  takeOpeners(scanner, words);
  const assignees = takeAssignees(scanner, words, workplace.members);
  const isTie = assignees.length > 1;
  return {
    // With the date and the name gone, "important" may now stand at an edge.
    priority: priority ?? takePriority(scanner, words) ?? 'normal',
    ...fitTitle(titleOf(scanner, words) ?? text, text),
    ...schedule,
    projectId: projectId ?? workplace.generalProjectId,
    estimateMinutes,
    assigneeId: isTie ? null : (assignees[0] ?? workplace.creatorId),
    assigneeCandidates: isTie ? assignees : [],
  };
}
