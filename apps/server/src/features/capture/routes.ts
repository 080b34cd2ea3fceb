import {
  type Capture,
  captureSchema,
  type Sentence,
  sentenceSchema,
  type Task,
  type TaskDraft,
  taskDraftSchema,
  taskSchema,
} from '@baton/domain';

import { type ServerContext } from '../../context';
import { requireMember } from '../../db/access';
import { type Database } from '../../db/database';
import { listRecords } from '../../db/records';
import { type Write } from '../../db/transaction';
import { type Api } from '../../http/api';
import { runWrite } from '../../http/pipeline';
import { createTask, generalProjectId } from '../tasks/createTask';
import { parseSentence } from './parser/parseSentence';

async function draftOf(db: Database, sentence: Sentence, creatorId: string): Promise<TaskDraft> {
  const { companyId } = sentence;
  await requireMember(db, companyId, creatorId);
  const projects = await listRecords(db, 'projects', { companyId });
  return parseSentence(sentence, {
    creatorId,
    members: await listRecords(db, 'members', { companyId }),
    projects: projects.filter(({ archived }) => !archived),
    generalProjectId: await generalProjectId(db, companyId),
  });
}

async function captureTask(write: Write, capture: Capture): Promise<Task> {
  const { id, companyId, text, touched } = capture;
  const { userId } = write.author;
  const draft = await draftOf(write.db, capture, userId);
  return createTask(write, {
    ...draft,
    ...touched,
    id,
    companyId,
    rawInput: text,
    assigneeId: touched?.assigneeId ?? draft.assigneeId ?? userId,
    assigneeCandidates: touched?.assigneeId ? [] : draft.assigneeCandidates,
  });
}

export function captureRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/tasks/parse',
    { schema: { body: sentenceSchema, response: { 200: taskDraftSchema } } },
    ({ body, caller }) => draftOf(context.db, body, caller.userId),
  );

  api.post(
    '/tasks/capture',
    { schema: { body: captureSchema, response: { 200: taskSchema } } },
    ({ body }, reply) =>
      runWrite(context, reply, (write) => captureTask(write, body), body.companyId),
  );
}
