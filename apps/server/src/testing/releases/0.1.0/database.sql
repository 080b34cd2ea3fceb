-- A database as release 0.1.0 left it, in SQL that SQLite and PostgreSQL both read. Never edit it.

CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
insert into "kysely_migration" values ('001-initial-schema', '2027-01-06T10:42:08.274Z');
insert into "kysely_migration" values ('002-billing', '2027-01-06T10:42:08.275Z');

CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
insert into "kysely_migration_lock" values ('migration_lock', 0);

CREATE TABLE "installation" (epoch text not null);
insert into "installation" values ('928fe37c-c1e5-472e-a123-f4669873e2d4');

CREATE TABLE "users" (id text primary key, "authSubject" text not null, "displayName" text not null, email text, language text not null, "timeZone" text not null, "pushToken" text, "mutedNotificationTypes" text not null, "planReminderTime" text, "hasRecoveryCode" integer not null, "createdAt" text not null);
insert into "users" values ('b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'c2bbaa3e-cd4b-4376-ade6-b4f8baefdf37', 'Alena', null, 'en', 'Europe/Prague', null, '[]', null, 1, '2027-01-04T08:00:00.000Z');
insert into "users" values ('559b2824-9ea2-46df-a9ac-5f434a87b6b4', '2c1a0116-d2c3-4b5f-bd9b-22b81ab86422', 'Petr', null, 'cs', 'Europe/Prague', null, '["changed"]', '08:30', 0, '2027-01-04T08:00:00.000Z');
insert into "users" values ('135dfa91-a78d-4a17-8b88-e1bd21d38fa5', '56f721d9-a166-488c-967c-1b58cd877612', 'Eva', null, 'en', 'Europe/Prague', null, '[]', null, 0, '2027-01-04T08:00:00.000Z');

CREATE TABLE "devices" (id text primary key, "userId" text not null references users (id) on delete cascade, "keyHash" text not null unique, name text, "createdAt" text not null, "lastSeenAt" text not null);
insert into "devices" values ('06a27dea-1922-4825-99b9-018d0e8c3ac9', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'OH8E1Bufz4VeOODz8DRqV77p-sXVECAvQk4EN2kGat4', 'Test phone', '2027-01-04T08:00:00.000Z', '2027-01-04T18:40:00.000Z');
insert into "devices" values ('16307480-39b3-4e1c-99c7-cab28acf1a99', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'ww-75eAhD_3haQqIUJ2R5d1MEceEdsRXuYYzo1QxXxY', 'Test phone', '2027-01-04T08:00:00.000Z', '2027-01-04T08:00:00.000Z');
insert into "devices" values ('ea6466d4-5825-4d62-a3ff-9a338a8b72ed', '135dfa91-a78d-4a17-8b88-e1bd21d38fa5', 'CXUMBLSIpcpmM4JkiOnrk3sE9AB9SIYlLPSaMOrBxU8', 'Test phone', '2027-01-04T08:00:00.000Z', '2027-01-04T08:00:00.000Z');

CREATE TABLE "sessions" ("tokenHash" text primary key, "expiresAt" text not null, "deviceId" text not null references devices (id) on delete cascade);
insert into "sessions" values ('P3OIJkpEBUvfs1hoLJlUOemi1swo4gcOaoHtB4E5swg', '2027-02-03T08:00:00.000Z', '06a27dea-1922-4825-99b9-018d0e8c3ac9');
insert into "sessions" values ('BbqP1EBhcb2o43Q23ZGBYhadXmcfY2uwZlL-zPmWFpo', '2027-02-03T08:00:00.000Z', '16307480-39b3-4e1c-99c7-cab28acf1a99');
insert into "sessions" values ('ovvKR6oNfp9HzXT_L5HRdgyZNNE4PZIOOLakN4B_ELA', '2027-02-03T08:00:00.000Z', 'ea6466d4-5825-4d62-a3ff-9a338a8b72ed');
insert into "sessions" values ('S-IkRa-kDq0eU3IkATZmCadRnej2P2Pztm_Iz__eMf8', '2027-02-03T18:40:00.000Z', '06a27dea-1922-4825-99b9-018d0e8c3ac9');

CREATE TABLE "accessCodes" ("codeHash" text primary key, "userId" text not null references users (id) on delete cascade, kind text not null, "expiresAt" text);
insert into "accessCodes" values ('V4nhjCBPafFS7MkrS_oODoLmByK_PRfmyyVImzFZO_I', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'recovery', null);

CREATE TABLE "replies" ("userId" text not null references users (id) on delete cascade, key text not null, body text, revision integer, "createdAt" text not null, primary key ("userId", key));
insert into "replies" values ('b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'x', '{"id":"de14400e-b19d-4dcb-989e-91827ce3924b","companyId":"5fae5a5e-d73e-4a4f-b568-dbf51f4a245f","projectId":"ceaed26e-0812-43b5-a331-fdc60ff4d244","title":"Pay the rent","notes":"","creatorId":"b5fec7bc-fca2-48ee-8965-877bdcc579bc","assigneeId":"b5fec7bc-fca2-48ee-8965-877bdcc579bc","priority":"normal","due":{"day":"2027-01-31","time":null,"timeZone":"Europe/Prague"},"dueAt":"2027-01-31T22:59:59.999Z","status":"done","recurrenceRule":"monthly","estimateMinutes":null,"parentRecurringId":null,"recurrenceDay":null,"unparsed":false,"rawInput":null,"assigneeCandidates":[],"createdAt":"2027-01-04T08:00:00.000Z","updatedAt":"2027-01-04T08:10:00.000Z","updatedBy":"b5fec7bc-fca2-48ee-8965-877bdcc579bc","updatedByDeviceId":"06a27dea-1922-4825-99b9-018d0e8c3ac9","statusChangedAt":"2027-01-04T08:10:00.000Z","completedAt":"2027-01-04T08:10:00.000Z","seenAt":"2027-01-04T08:00:00.000Z","remindedAt":null}', 16, '2027-01-04T08:10:00.000Z');

CREATE TABLE "companies" (id text primary key, name text not null, "ownerId" text not null, "defaultLanguage" text not null, "createdAt" text not null, "subscriptionStatus" text not null, "subscriptionExpiresAt" text, "subscriptionRenews" integer not null, "seatLimit" integer, revision integer not null default 0);
insert into "companies" values ('5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 'Acme', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'en', '2027-01-04T08:00:00.000Z', 'active', '2027-02-04T08:00:00.000Z', 1, 5, 32);

CREATE TABLE "members" (id text primary key, "companyId" text not null references companies (id) on delete cascade, revision integer not null, "userId" text not null references users (id) on delete cascade, role text not null, nickname text, "displayName" text not null, "timeZone" text not null, "joinedAt" text not null, unique ("userId", "companyId"));
insert into "members" values ('e00799ef-6045-423a-abcd-dd4c8f9f1be0', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 1, 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'admin', null, 'Alena', 'Europe/Prague', '2027-01-04T08:00:00.000Z');
insert into "members" values ('54eb8839-06a0-420b-a821-fcdffbcf7464', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 3, '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'member', null, 'Petr', 'Europe/Prague', '2027-01-04T08:00:00.000Z');
insert into "members" values ('44e0c868-b481-4a66-bd9d-e27f5903e81c', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 5, '135dfa91-a78d-4a17-8b88-e1bd21d38fa5', 'member', null, 'Eva', 'Europe/Prague', '2027-01-04T08:00:00.000Z');

CREATE TABLE "projects" (id text primary key, "companyId" text not null references companies (id) on delete cascade, revision integer not null, name text not null, archived integer not null, "isGeneral" integer not null, "createdAt" text not null);
insert into "projects" values ('ceaed26e-0812-43b5-a331-fdc60ff4d244', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 1, 'General', 0, 1, '2027-01-04T08:00:00.000Z');
insert into "projects" values ('3d656afc-13ab-408a-96f9-efb2bb0a9dc3', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 8, 'Website', 0, 0, '2027-01-04T08:00:00.000Z');

CREATE TABLE "invites" (id text primary key, "companyId" text not null references companies (id) on delete cascade, revision integer not null, code text not null unique, url text not null, email text, "createdBy" text not null, status text not null, "createdAt" text not null, "expiresAt" text not null);
insert into "invites" values ('a9717490-23e5-45a2-a670-76ddaedfb35d', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 3, '1YTPQQPSACAG', 'http://127.0.0.1:37059/join/1YTPQQPSACAG', null, 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'accepted', '2027-01-04T08:00:00.000Z', '2027-01-18T08:00:00.000Z');
insert into "invites" values ('6014db56-a533-4fe9-bf6f-f98d0935d3d3', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 5, '45MYJ85E2XX2', 'http://127.0.0.1:37059/join/45MYJ85E2XX2', null, 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'accepted', '2027-01-04T08:00:00.000Z', '2027-01-18T08:00:00.000Z');
insert into "invites" values ('871aabcd-2f51-490a-af41-20c6a4735177', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 6, 'F8V2YX941K4Z', 'http://127.0.0.1:37059/join/F8V2YX941K4Z', 'jan@example.com', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'pending', '2027-01-04T08:00:00.000Z', '2027-01-18T08:00:00.000Z');

CREATE TABLE "tasks" (id text primary key, "companyId" text not null references companies (id) on delete cascade, revision integer not null, "projectId" text not null, title text not null, notes text not null, "creatorId" text not null, "assigneeId" text not null, priority text not null, due text, "dueAt" text, status text not null, "recurrenceRule" text not null, "estimateMinutes" integer, "parentRecurringId" text, "recurrenceDay" integer, unparsed integer not null, "rawInput" text, "assigneeCandidates" text not null, "createdAt" text not null, "updatedAt" text not null, "updatedBy" text, "updatedByDeviceId" text, "statusChangedAt" text not null, "completedAt" text, "seenAt" text, "remindedAt" text);
insert into "tasks" values ('4811a4ae-70cd-4598-95c2-817df66eee61', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 23, '3d656afc-13ab-408a-96f9-efb2bb0a9dc3', 'Poslat smlouvu', 'Žluťoučký kůň''s 見積 📎
Second line', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'urgent', '{"day":"2027-01-04","time":"16:30","timeZone":"Europe/Prague"}', '2027-01-04T15:30:00.000Z', 'waiting', 'none', 45, null, null, 0, null, '[]', '2027-01-04T08:00:00.000Z', '2027-01-04T08:10:00.000Z', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', '06a27dea-1922-4825-99b9-018d0e8c3ac9', '2027-01-04T08:10:00.000Z', null, null, null);
insert into "tasks" values ('de14400e-b19d-4dcb-989e-91827ce3924b', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 16, 'ceaed26e-0812-43b5-a331-fdc60ff4d244', 'Pay the rent', '', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'normal', '{"day":"2027-01-31","time":null,"timeZone":"Europe/Prague"}', '2027-01-31T22:59:59.999Z', 'done', 'monthly', null, null, null, 0, null, '[]', '2027-01-04T08:00:00.000Z', '2027-01-04T08:10:00.000Z', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', '06a27dea-1922-4825-99b9-018d0e8c3ac9', '2027-01-04T08:10:00.000Z', '2027-01-04T08:10:00.000Z', '2027-01-04T08:00:00.000Z', null);
insert into "tasks" values ('fa90d4b1-f37b-4481-9959-b955c8efd84f', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 25, 'ceaed26e-0812-43b5-a331-fdc60ff4d244', 'Book the venue', '', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'normal', null, null, 'waiting', 'none', null, null, null, 0, null, '[]', '2027-01-04T08:00:00.000Z', '2027-01-04T08:10:00.000Z', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', '16307480-39b3-4e1c-99c7-cab28acf1a99', '2027-01-04T08:10:00.000Z', null, '2027-01-04T08:00:00.000Z', null);
insert into "tasks" values ('3f92e94e-a491-4765-813d-5f60cc915a77', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 12, 'ceaed26e-0812-43b5-a331-fdc60ff4d244', 'Draft the budget', '', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'normal', null, null, 'open', 'none', null, null, null, 0, null, '[]', '2027-01-04T08:00:00.000Z', '2027-01-04T08:00:00.000Z', null, '16307480-39b3-4e1c-99c7-cab28acf1a99', '2027-01-04T08:00:00.000Z', null, null, null);
insert into "tasks" values ('165f1482-c7cb-4a22-aef2-788244270287', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 13, 'ceaed26e-0812-43b5-a331-fdc60ff4d244', 'Order toner', '', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'normal', null, null, 'open', 'none', null, null, null, 0, null, '[]', '2027-01-04T08:00:00.000Z', '2027-01-04T08:00:00.000Z', null, '06a27dea-1922-4825-99b9-018d0e8c3ac9', '2027-01-04T08:00:00.000Z', null, '2027-01-04T08:00:00.000Z', null);
insert into "tasks" values ('e86e6eb3-f9ce-5193-af00-e28084ee7295', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 16, 'ceaed26e-0812-43b5-a331-fdc60ff4d244', 'Pay the rent', '', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'normal', '{"day":"2027-02-28","time":null,"timeZone":"Europe/Prague"}', '2027-02-28T22:59:59.999Z', 'open', 'monthly', null, 'de14400e-b19d-4dcb-989e-91827ce3924b', 31, 0, null, '[]', '2027-01-04T08:10:00.000Z', '2027-01-04T08:10:00.000Z', null, '06a27dea-1922-4825-99b9-018d0e8c3ac9', '2027-01-04T08:10:00.000Z', null, '2027-01-04T08:10:00.000Z', null);

CREATE TABLE "inputRequests" (id text primary key, "companyId" text not null references companies (id) on delete cascade, revision integer not null, "taskId" text not null references tasks (id) on delete cascade, "fromUserId" text not null, "toUserId" text not null, question text not null, answer text, status text not null, "resumeStatus" text, "createdAt" text not null, "answeredAt" text, "settledAt" text);
insert into "inputRequests" values ('bff02652-007d-4f39-80b9-0c05771ad184', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 17, '3f92e94e-a491-4765-813d-5f60cc915a77', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'Which quarter?', null, 'open', null, '2027-01-04T08:10:00.000Z', null, null);
insert into "inputRequests" values ('444aacf0-1571-489d-9745-a4858ae2f9c4', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 19, '4811a4ae-70cd-4598-95c2-817df66eee61', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'Which supplier?', 'Novák', 'answered', 'open', '2027-01-04T08:10:00.000Z', '2027-01-04T08:10:00.000Z', null);
insert into "inputRequests" values ('8806e202-a407-4164-ae3a-9ba8d59e0dca', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 20, '3f92e94e-a491-4765-813d-5f60cc915a77', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'Any news?', null, 'open', null, '2027-01-04T08:10:00.000Z', null, null);
insert into "inputRequests" values ('a4c66361-f617-4867-97df-ffae574d13dc', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 23, '4811a4ae-70cd-4598-95c2-817df66eee61', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'Signed?', 'Not yet', 'answered', null, '2027-01-04T08:10:00.000Z', '2027-01-04T08:10:00.000Z', '2027-01-04T08:10:00.000Z');
insert into "inputRequests" values ('f400b789-95cd-4fad-bbe2-ab0f6ea0fc39', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 25, 'fa90d4b1-f37b-4481-9959-b955c8efd84f', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'Brno or Prague?', 'Brno', 'answered', 'open', '2027-01-04T08:10:00.000Z', '2027-01-04T08:10:00.000Z', null);

CREATE TABLE "comments" (id text primary key, "companyId" text not null references companies (id) on delete cascade, revision integer not null, "taskId" text not null references tasks (id) on delete cascade, "authorId" text not null, body text not null, "createdAt" text not null);
insert into "comments" values ('1a6df755-b94a-4423-a5a5-144b351508db', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 26, '4811a4ae-70cd-4598-95c2-817df66eee61', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'On it', '2027-01-04T08:10:00.000Z');

CREATE TABLE "attachments" (id text primary key, "companyId" text not null references companies (id) on delete cascade, revision integer not null, "taskId" text not null references tasks (id) on delete cascade, "uploaderId" text not null, "fileName" text not null, "mimeType" text not null, "sizeBytes" integer not null, "storageKey" text not null, "createdAt" text not null);
insert into "attachments" values ('e09382aa-36ce-4e8f-bdf3-015b0f558f36', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 27, '4811a4ae-70cd-4598-95c2-817df66eee61', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'Nabídka.html', 'text/html', 13, 'e53334a7-c838-44cf-9ee3-588f1585850e', '2027-01-04T08:10:00.000Z');
insert into "attachments" values ('b9a70127-01e8-4aae-851b-8aa1f0712bb1', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 28, '3f92e94e-a491-4765-813d-5f60cc915a77', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'draft.html', 'text/html', 13, '9074ac9c-5265-45ba-ba7d-95a033ee3044', '2027-01-04T08:10:00.000Z');

CREATE TABLE "timeEntries" (id text primary key, "companyId" text not null references companies (id) on delete cascade, revision integer not null, "taskId" text not null references tasks (id) on delete cascade, "userId" text not null, "startedAt" text not null, "endedAt" text, minutes integer not null);
insert into "timeEntries" values ('6be74df1-9c5d-4f14-a2dd-b51ce414ae77', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 30, '4811a4ae-70cd-4598-95c2-817df66eee61', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', '2027-01-04T08:10:00.000Z', '2027-01-04T08:40:00.000Z', 30);

CREATE TABLE "dayPlans" (id text primary key, "companyId" text not null references companies (id) on delete cascade, revision integer not null, "userId" text not null references users (id) on delete cascade, date text not null, items text not null, status text not null);
insert into "dayPlans" values ('b314df6e-f252-5fe7-b342-24adb0b8dc38', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 31, 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', '2027-01-04', '[{"taskId":"fa90d4b1-f37b-4481-9959-b955c8efd84f","order":0,"estimateMinutes":30,"estimateSource":"task","reason":null}]', 'confirmed');

CREATE TABLE "notifications" (id text primary key, "companyId" text not null references companies (id) on delete cascade, revision integer not null, "userId" text not null references users (id) on delete cascade, type text not null, topic text, "taskId" text references tasks (id) on delete cascade, "taskTitle" text, "actorId" text, "timeSensitive" integer not null, read integer not null, "createdAt" text not null);
insert into "notifications" values ('0517f443-e8ba-459c-b29e-53873a6501cf', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 9, '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'assigned', null, '4811a4ae-70cd-4598-95c2-817df66eee61', 'Poslat smlouvu', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 0, 0, '2027-01-04T08:00:00.000Z');
insert into "notifications" values ('4963f161-e560-4892-b111-c63879b90fd1', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 12, 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'assigned', null, '3f92e94e-a491-4765-813d-5f60cc915a77', 'Draft the budget', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 0, 0, '2027-01-04T08:00:00.000Z');
insert into "notifications" values ('9ac9e2d2-890c-4bd6-bd4e-82bc8d21fb55', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 17, 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'input_requested', null, '3f92e94e-a491-4765-813d-5f60cc915a77', 'Draft the budget', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 0, 0, '2027-01-04T08:10:00.000Z');
insert into "notifications" values ('b557c032-0b61-4a57-9824-8d7bdbdd6cce', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 18, 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'input_requested', null, '4811a4ae-70cd-4598-95c2-817df66eee61', 'Poslat smlouvu', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 1, 0, '2027-01-04T08:10:00.000Z');
insert into "notifications" values ('c9427906-de45-48eb-a77e-6d49f2908d3c', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 19, '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'input_answered', null, '4811a4ae-70cd-4598-95c2-817df66eee61', 'Poslat smlouvu', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 0, 0, '2027-01-04T08:10:00.000Z');
insert into "notifications" values ('2f611f17-ac61-44b1-8f3f-23b4444d3621', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 20, '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'input_requested', null, '3f92e94e-a491-4765-813d-5f60cc915a77', 'Draft the budget', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 0, 0, '2027-01-04T08:10:00.000Z');
insert into "notifications" values ('b86af117-cdfc-4b99-937a-e267c8c9b9ca', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 21, '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'input_requested', null, '4811a4ae-70cd-4598-95c2-817df66eee61', 'Poslat smlouvu', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 1, 0, '2027-01-04T08:10:00.000Z');
insert into "notifications" values ('fb0ff224-9005-4b11-a877-13f9c5c9f6e0', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 22, 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'input_answered', null, '4811a4ae-70cd-4598-95c2-817df66eee61', 'Poslat smlouvu', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 0, 0, '2027-01-04T08:10:00.000Z');
insert into "notifications" values ('e0af996d-2166-4483-a6ec-480122c949c8', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 24, '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'input_requested', null, 'fa90d4b1-f37b-4481-9959-b955c8efd84f', 'Book the venue', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 0, 0, '2027-01-04T08:10:00.000Z');
insert into "notifications" values ('7c9039c3-ee96-4f01-a8d7-f763053aa593', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 25, 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'input_answered', null, 'fa90d4b1-f37b-4481-9959-b955c8efd84f', 'Book the venue', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 0, 0, '2027-01-04T08:10:00.000Z');
insert into "notifications" values ('4ef6c1cd-8853-4dc9-82a4-6f6157e4e0b7', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 26, 'b5fec7bc-fca2-48ee-8965-877bdcc579bc', 'changed', 'commented', '4811a4ae-70cd-4598-95c2-817df66eee61', 'Poslat smlouvu', '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 0, 0, '2027-01-04T08:10:00.000Z');
insert into "notifications" values ('c528fed1-266a-5f52-907c-b3808d3ddcfd', '5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 32, '559b2824-9ea2-46df-a9ac-5f434a87b6b4', 'overdue', null, '4811a4ae-70cd-4598-95c2-817df66eee61', 'Poslat smlouvu', null, 1, 0, '2027-01-04T18:40:00.000Z');

CREATE TABLE "deletions" ("companyId" text not null references companies (id) on delete cascade, kind text not null, id text not null, revision integer not null);
insert into "deletions" values ('5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 'tasks', 'def510b2-1006-4e64-bdbc-10554ac5d1af', 15);

CREATE TABLE "taskUndos" ("taskId" text not null references tasks (id) on delete cascade primary key, replaced text not null);
insert into "taskUndos" values ('de14400e-b19d-4dcb-989e-91827ce3924b', '{"status":"open"}');

CREATE TABLE "billingEvents" ( "companyId" text not null references companies (id) on delete cascade, sequence integer not null, at text not null, fact text not null, "buyerId" text, primary key ("companyId", sequence));
insert into "billingEvents" values ('5fae5a5e-d73e-4a4f-b568-dbf51f4a245f', 1, '2027-01-04T08:00:00.000Z', '{"type":"purchased","plan":{"seats":5,"period":"monthly"},"buyerId":"b5fec7bc-fca2-48ee-8965-877bdcc579bc","paidUntil":"2027-02-04T08:00:00.000Z"}', 'b5fec7bc-fca2-48ee-8965-877bdcc579bc');

CREATE TABLE "chargeAnswers" ( "companyId" text primary key references companies (id) on delete cascade, answer text not null);
CREATE INDEX "members_companyId_revision" on "members" ("companyId", "revision");
CREATE INDEX "projects_companyId_revision" on "projects" ("companyId", "revision");
CREATE INDEX "invites_companyId_revision" on "invites" ("companyId", "revision");
CREATE INDEX "tasks_companyId_revision" on "tasks" ("companyId", "revision");
CREATE INDEX "inputRequests_companyId_revision" on "inputRequests" ("companyId", "revision");
CREATE INDEX "comments_companyId_revision" on "comments" ("companyId", "revision");
CREATE INDEX "attachments_companyId_revision" on "attachments" ("companyId", "revision");
CREATE INDEX "timeEntries_companyId_revision" on "timeEntries" ("companyId", "revision");
CREATE INDEX "dayPlans_companyId_revision" on "dayPlans" ("companyId", "revision");
CREATE INDEX "notifications_companyId_revision" on "notifications" ("companyId", "revision");
CREATE INDEX "deletions_companyId_revision" on "deletions" ("companyId", "revision");
CREATE INDEX "devices_userId" on "devices" ("userId");
CREATE INDEX "sessions_deviceId" on "sessions" ("deviceId");
CREATE INDEX "inputRequests_taskId" on "inputRequests" ("taskId");
CREATE INDEX "comments_taskId" on "comments" ("taskId");
CREATE INDEX "attachments_taskId" on "attachments" ("taskId");
CREATE INDEX "timeEntries_taskId" on "timeEntries" ("taskId");
CREATE INDEX "timeEntries_userId_startedAt" on "timeEntries" ("userId", "startedAt");
CREATE INDEX "notifications_taskId" on "notifications" ("taskId");
CREATE INDEX "billingEventsByBuyer" on "billingEvents" ("buyerId");
