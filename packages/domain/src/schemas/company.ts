import * as z from 'zod';

import { LIMITS } from '../limits';
import { companySubscriptionSchema } from '../subscription/companyFields';
import { idSchema, instantSchema, languageTagSchema, typedText } from './fields';

export const companySchema = z.object({
  id: idSchema,
  name: typedText(1, LIMITS.companyName),
  ownerId: idSchema,
  defaultLanguage: languageTagSchema,
  createdAt: instantSchema,
  ...companySubscriptionSchema.shape,
});
export type Company = z.infer<typeof companySchema>;

export const newCompanySchema = companySchema.pick({ id: true, name: true, defaultLanguage: true });
export type NewCompany = z.infer<typeof newCompanySchema>;

/** A membership, with the part of the person's profile that colleagues see. */
export const memberSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  userId: idSchema,
  role: z.enum(['admin', 'member']),
  nickname: typedText(0, LIMITS.nickname).nullable(),
  displayName: z.string(),
  timeZone: z.string(),
  joinedAt: instantSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const memberChangesSchema = memberSchema.pick({ nickname: true, role: true }).partial();
export type MemberChanges = z.infer<typeof memberChangesSchema>;

export const projectSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  name: typedText(1, LIMITS.projectName),
  archived: z.boolean(),
  /** The project a task lands in when it names none. It cannot be archived. */
  isGeneral: z.boolean(),
  createdAt: instantSchema,
});
export type Project = z.infer<typeof projectSchema>;

export const newProjectSchema = projectSchema.pick({ id: true, name: true });
export type NewProject = z.infer<typeof newProjectSchema>;

export const projectChangesSchema = projectSchema.pick({ name: true, archived: true }).partial();
export type ProjectChanges = z.infer<typeof projectChangesSchema>;

export const inviteSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  code: z.string(),
  url: z.string(),
  email: z.string().trim().max(254).check(z.email()).nullable(),
  createdBy: idSchema,
  status: z.enum(['pending', 'accepted', 'revoked', 'expired']),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

export const newInviteSchema = inviteSchema.pick({ email: true }).partial();
export type NewInvite = z.infer<typeof newInviteSchema>;

export const invitePreviewSchema = z.object({
  companyId: idSchema,
  companyName: z.string(),
  /** Null when the inviter has left. */
  inviterName: z.string().nullable(),
  alreadyMember: z.boolean(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export function isInviteOpen(invite: Pick<Invite, 'status' | 'expiresAt'>, now: number): boolean {
  return invite.status === 'pending' && Date.parse(invite.expiresAt) > now;
}
