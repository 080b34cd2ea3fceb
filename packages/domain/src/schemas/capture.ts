import * as z from 'zod';

import { LIMITS } from '../limits';
import { idSchema, instantSchema, languageTagSchema, timeZoneSchema, typedText } from './fields';
import { editableTaskSchema, taskChangesSchema } from './task';

export const sentenceSchema = z.object({
  companyId: idSchema,
  text: typedText(1, LIMITS.sentence),
  language: languageTagSchema,
  timeZone: timeZoneSchema,
  capturedAt: instantSchema,
});
export type Sentence = z.infer<typeof sentenceSchema>;

export const taskDraftSchema = editableTaskSchema.omit({ status: true }).extend({
  /** Null means "choose": the sentence fits each of `assigneeCandidates` equally well. */
  assigneeId: idSchema.nullable(),
  assigneeCandidates: z.array(idSchema),
});
export type TaskDraft = z.infer<typeof taskDraftSchema>;

/** A sentence saved without a draft, which the server parses and stores in one step. */
export const captureSchema = sentenceSchema.extend({
  id: idSchema,
  /** What the person has set since, which the parse must leave alone. */
  touched: taskChangesSchema.optional(),
});
export type Capture = z.infer<typeof captureSchema>;
