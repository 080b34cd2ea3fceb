import { randomUUID } from 'node:crypto';

import { type Migration, sql } from 'kysely';

const OF_USER = '"userId" text not null references users (id) on delete cascade';
const OF_COMPANY = '"companyId" text not null references companies (id) on delete cascade';
const OF_TASK = '"taskId" text not null references tasks (id) on delete cascade';

const PLAIN_TABLES = {
  installation: 'epoch text not null',
  users: `id text primary key, "authSubject" text not null, "displayName" text not null,
    email text, language text not null, "timeZone" text not null, "pushToken" text,
    "mutedNotificationTypes" text not null, "planReminderTime" text,
    "hasRecoveryCode" integer not null, "createdAt" text not null`,
  devices: `id text primary key, ${OF_USER}, "keyHash" text not null unique, name text,
    "createdAt" text not null, "lastSeenAt" text not null`,
  sessions: `"tokenHash" text primary key, "expiresAt" text not null,
    "deviceId" text not null references devices (id) on delete cascade`,
  accessCodes: `"codeHash" text primary key, ${OF_USER}, kind text not null, "expiresAt" text`,
  replies: `${OF_USER}, key text not null, body text, revision integer,
    "createdAt" text not null, primary key ("userId", key)`,
  companies: `id text primary key, name text not null, "ownerId" text not null,
    "defaultLanguage" text not null, "createdAt" text not null,
    "subscriptionStatus" text not null, "subscriptionExpiresAt" text,
    "subscriptionRenews" integer not null, "seatLimit" integer,
    revision integer not null default 0`,
};

// Authors are plain ids, not references: their work outlives their account.
const SYNCED_TABLES = {
  members: `${OF_USER}, role text not null, nickname text, "displayName" text not null,
    "timeZone" text not null, "joinedAt" text not null, unique ("userId", "companyId")`,
  projects: `name text not null, archived integer not null, "isGeneral" integer not null,
    "createdAt" text not null`,
  invites: `code text not null unique, url text not null, email text, "createdBy" text not null,
    status text not null, "createdAt" text not null, "expiresAt" text not null`,
  tasks: `"projectId" text not null, title text not null, notes text not null,
    "creatorId" text not null, "assigneeId" text not null, priority text not null, due text,
    "dueAt" text, status text not null, "recurrenceRule" text not null,
    "estimateMinutes" integer, "parentRecurringId" text, "recurrenceDay" integer,
    unparsed integer not null, "rawInput" text, "assigneeCandidates" text not null,
    "createdAt" text not null, "updatedAt" text not null, "updatedBy" text,
    "updatedByDeviceId" text, "statusChangedAt" text not null, "completedAt" text,
    "seenAt" text, "remindedAt" text`,
  inputRequests: `${OF_TASK}, "fromUserId" text not null, "toUserId" text not null,
    question text not null, answer text, status text not null, "resumeStatus" text,
    "createdAt" text not null, "answeredAt" text, "settledAt" text`,
  comments: `${OF_TASK}, "authorId" text not null, body text not null, "createdAt" text not null`,
  attachments: `${OF_TASK}, "uploaderId" text not null, "fileName" text not null,
    "mimeType" text not null, "sizeBytes" integer not null, "storageKey" text not null,
    "createdAt" text not null`,
  timeEntries: `${OF_TASK}, "userId" text not null, "startedAt" text not null, "endedAt" text,
    minutes integer not null`,
  dayPlans: `${OF_USER}, date text not null, items text not null, status text not null`,
  notifications: `${OF_USER}, type text not null, topic text,
    "taskId" text references tasks (id) on delete cascade, "taskTitle" text, "actorId" text,
    "timeSensitive" integer not null, read integer not null, "createdAt" text not null`,
};

const DEPENDENT_TABLES = {
  deletions: `${OF_COMPANY}, kind text not null, id text not null, revision integer not null`,
  taskUndos: `${OF_TASK} primary key, replaced text not null`,
};

const INDEXES: [table: string, ...columns: string[]][] = [
  ...Object.keys(SYNCED_TABLES).map((table): [string, ...string[]] => [
    table,
    'companyId',
    'revision',
  ]),
  ['deletions', 'companyId', 'revision'],
  ['devices', 'userId'],
  ['sessions', 'deviceId'],
  ['inputRequests', 'taskId'],
  ['comments', 'taskId'],
  ['attachments', 'taskId'],
  ['timeEntries', 'taskId'],
  ['timeEntries', 'userId', 'startedAt'],
  ['notifications', 'taskId'],
];

export const initialSchema: Migration = {
  async up(db) {
    const synced = Object.entries(SYNCED_TABLES).map(([table, columns]) => [
      table,
      `id text primary key, ${OF_COMPANY}, revision integer not null, ${columns}`,
    ]);
    const tables = [
      ...Object.entries(PLAIN_TABLES),
      ...synced,
      ...Object.entries(DEPENDENT_TABLES),
    ];
    for (const [table, columns] of tables) {
      await sql.raw(`create table "${table}" (${columns})`).execute(db);
    }
    for (const [table, ...columns] of INDEXES) {
      const name = [table, ...columns].join('_');
      await db.schema.createIndex(name).on(table).columns(columns).execute();
    }
    await db.insertInto('installation').values({ epoch: randomUUID() }).execute();
  },
};
