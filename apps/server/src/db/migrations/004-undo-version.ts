import { type Migration } from 'kysely';

export const undoVersion: Migration = {
  async up(db) {
    await db.schema.alterTable('taskUndos').addColumn('updatedAt', 'text').execute();
  },
};
