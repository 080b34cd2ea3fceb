import * as z from 'zod';

import { toInstant } from '../time/zones';

export const idSchema = z.guid().toLowerCase();

// Within these years dates compare as text, and the minutes between two fit a database integer.
const plausibleYear = z.regex(/^(19|2\d)\d\d-/, 'The year must be 1900 to 2999');

export const daySchema = z.iso.date().check(plausibleYear);

export const timeOfDaySchema = z.iso.time({ precision: -1 });

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) => toInstant(Date.parse(instant)))
  .check(plausibleYear);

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

/** PostgreSQL cannot store NUL, and UTF-8 has no code for half a surrogate pair. */
export function storableText(text: string): string {
  return text.replace(/[\0\p{Cs}]/gu, '');
}

/** Text as a person typed it. */
export function typedText(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => storableText(text).trim())
    .min(minLength)
    .max(maxLength);
}
