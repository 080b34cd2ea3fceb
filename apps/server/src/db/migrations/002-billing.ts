import { type Migration, sql } from 'kysely';

export const billing: Migration = {
  async up(db) {
    await sql`create table "billingEvents" (
      "companyId" text not null references companies (id) on delete cascade,
      sequence integer not null, at text not null, fact text not null, "buyerId" text,
      primary key ("companyId", sequence))`.execute(db);
    await sql`create index "billingEventsByBuyer" on "billingEvents" ("buyerId")`.execute(db);
    await sql`create table "chargeAnswers" (
      "companyId" text primary key references companies (id) on delete cascade,
      answer text not null)`.execute(db);
  },
};
