import { type Company, type RecordKind, type RecordOf, type User } from '@baton/domain';
import { type Generated } from 'kysely';

/** Booleans are stored as 0 or 1 and structures as JSON text, which every SQL engine takes. */
type Column<Value> = Value extends boolean ? number : Value extends object ? string : Value;
export type Row<Fields> = { [Name in keyof Fields]: Column<Fields[Name]> };

/** One table for each kind of synced record. `revision` is the company's, at the last change. */
type RecordTables = { [Kind in RecordKind]: Row<RecordOf<Kind>> & { revision: number } };

export interface Tables extends RecordTables {
  installation: { epoch: string };
  users: Row<User>;
  devices: {
    id: string;
    userId: string;
    keyHash: string;
    name: string | null;
    createdAt: string;
    lastSeenAt: string;
  };
  sessions: { tokenHash: string; deviceId: string; expiresAt: string };
  accessCodes: {
    codeHash: string;
    userId: string;
    kind: 'device' | 'recovery';
    expiresAt: string | null;
  };
  companies: Row<Company> & { revision: Generated<number> };
  /** Append-only. `fact` is JSON; `buyerId` repeats its buyer, for Restore. */
  billingEvents: {
    companyId: string;
    sequence: number;
    at: string;
    fact: string;
    buyerId: string | null;
  };
  /** What the local store answers to a company's next charge, instead of accepting it. */
  chargeAnswers: { companyId: string; answer: 'declined' | 'pending' };
  deletions: { companyId: string; kind: RecordKind; id: string; revision: number };
  /** What an edit replaced, as JSON, and the task's `updatedAt` after that edit. */
  taskUndos: { taskId: string; replaced: string; updatedAt: string | null };
  /** A file that has lost its attachment waits here for the sweep. */
  storedFiles: { storageKey: string; attachmentId: string | null };
  replies: {
    userId: string;
    key: string;
    body: string | null;
    revision: number | null;
    createdAt: string;
  };
}
