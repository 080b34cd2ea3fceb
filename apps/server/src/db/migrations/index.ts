import { type Migration } from 'kysely';

import { initialSchema } from './001-initial-schema';

/** Run in the order of their names. Never change one that has been released: add the next. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-initial-schema': initialSchema,
};
