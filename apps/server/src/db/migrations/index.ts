import { type Migration } from 'kysely';

import { initialSchema } from './001-initial-schema';
import { billing } from './002-billing';
import { replyAge } from './003-reply-age';
import { undoVersion } from './004-undo-version';
import { storedFiles } from './005-stored-files';

/** Run in the order of their names. Never change one that has been released: add the next. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-initial-schema': initialSchema,
  '002-billing': billing,
  '003-reply-age': replyAge,
  '004-undo-version': undoVersion,
  '005-stored-files': storedFiles,
};
