import * as z from 'zod';

import { toInstant } from '../time/zones';

export const idSchema = z.guid().toLowerCase();

export const daySchema = z.iso.date().regex(/^(19|2\d)\d\d-/, 'The year must be 1900 to 2999');

export const timeOfDaySchema = z.iso.time({ precision: -1 });

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) => toInstant(Date.parse(instant)));

export const languageTagSchema = z.string().regex(/^[a-z]{2,3}([-_][a-z0-9]{1,8}){0,4}$/i);

// Making a formatter is slow, so each zone is tried once.
const knownZones = new Set<string>();

function isTimeZone(timeZone: string): boolean {
  if (knownZones.has(timeZone)) return true;
  try {
    knownZones.add(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Unknown time zone');

/** Text as a person typed it. NUL goes, because PostgreSQL cannot store it. */
export function typedText(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\0', '').trim())
    .min(minLength)
    .max(maxLength);
}
