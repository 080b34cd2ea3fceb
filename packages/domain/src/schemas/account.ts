import * as z from 'zod';

import { LIMITS } from '../limits';
import {
  idSchema,
  instantSchema,
  languageTagSchema,
  timeOfDaySchema,
  timeZoneSchema,
  typedText,
} from './fields';
import { notificationTypeSchema } from './notification';

export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  /** Empty until the person gives a name. */
  displayName: z.string(),
  email: z.email().max(254).nullable(),
  language: languageTagSchema,
  timeZone: timeZoneSchema,
  pushToken: typedText(1, 512).nullable(),
  mutedNotificationTypes: z.array(notificationTypeSchema).max(20),
  planReminderTime: timeOfDaySchema.nullable(),
  hasRecoveryCode: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileChangesSchema = userSchema
  .pick({
    email: true,
    language: true,
    timeZone: true,
    pushToken: true,
    mutedNotificationTypes: true,
    planReminderTime: true,
  })
  .extend({ displayName: typedText(1, LIMITS.displayName) })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const signInSchema = z.object({
  deviceKey: z.string().regex(/^[\w-]{43,128}$/, 'Expected at least 256 bits in base64url'),
  deviceName: typedText(1, 80).optional(),
  language: languageTagSchema.default('en'),
  timeZone: timeZoneSchema.default('UTC'),
});
export type SignIn = z.infer<typeof signInSchema>;

/** Joins a new device key to the account that a device or recovery code belongs to. */
export const linkDeviceSchema = signInSchema.extend({ code: typedText(1, 100) });

export const sessionSchema = z.object({ token: z.string(), deviceId: idSchema, user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const deviceSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  createdAt: instantSchema,
  lastSeenAt: instantSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceLinkSchema = z.object({
  code: z.string(),
  url: z.string(),
  expiresAt: instantSchema,
});
export type DeviceLink = z.infer<typeof deviceLinkSchema>;

export const recoveryCodeSchema = z.object({ code: z.string() });
export type RecoveryCode = z.infer<typeof recoveryCodeSchema>;
