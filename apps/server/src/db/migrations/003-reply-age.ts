import { type Migration } from 'kysely';

/** Without it, dropping old answers reads a month of them every minute while writes wait. */
export const replyAge: Migration = {
  async up(db) {
    await db.schema.createIndex('replies_createdAt').on('replies').column('createdAt').execute();
  },
};
