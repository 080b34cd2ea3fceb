import { type Migration, sql } from 'kysely';

export const storedFiles: Migration = {
  async up(db) {
    await sql`create table "storedFiles" ("storageKey" text primary key,
      "attachmentId" text unique references attachments (id) on delete set null)`.execute(db);
    await sql`insert into "storedFiles" select "storageKey", id from attachments`.execute(db);
  },
};
