import { type Company, type RecordKind, type RecordOf, type User } from '@baton/domain';

import { type Row } from './tables';

type Stored = { [Kind in RecordKind]: RecordOf<Kind> } & { users: User; companies: Company };

const ENCODED_COLUMNS: {
  [Table in keyof Stored]?: Partial<Record<keyof Stored[Table], (value: never) => unknown>>;
} = {
  users: { mutedNotificationTypes: JSON.parse, hasRecoveryCode: Boolean },
  companies: { subscriptionRenews: Boolean },
  projects: { archived: Boolean, isGeneral: Boolean },
  tasks: { due: JSON.parse, assigneeCandidates: JSON.parse, unparsed: Boolean },
  dayPlans: { items: JSON.parse },
  notifications: { timeSensitive: Boolean, read: Boolean },
};

function toColumn(value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

export function toRow<Fields extends object>(record: Fields): Row<Fields> {
  const row = { ...record } as Record<string, unknown>;
  for (const name in row) row[name] = toColumn(row[name]);
  return row as Row<Fields>;
}

/** The record that a whole row of the table holds. */
export function toRecord<Table extends keyof Stored>(table: Table, row: object): Stored[Table] {
  const { revision, ...record } = row as Record<string, unknown>;
  for (const [name, decode] of Object.entries(ENCODED_COLUMNS[table] ?? {})) {
    if (record[name] !== null) record[name] = (decode as (value: unknown) => unknown)(record[name]);
  }
  return record as Stored[Table];
}
