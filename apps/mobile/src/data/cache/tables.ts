import {
  type ChangeSet,
  type Deletion,
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  TASK_CHILD_KINDS,
} from '@baton/domain';

import { Table } from './table';

export type Tables = { [Kind in RecordKind]: Table<RecordOf<Kind>> };

export const EMPTY_TABLES = Object.fromEntries(
  RECORD_KINDS.map((kind) => [kind, new Table()]),
) as Tables;

function deletedIdsOf(kind: RecordKind, tables: Tables, deleted: Deletion[]): string[] {
  const idsOf = (wanted: RecordKind): string[] =>
    deleted.filter((deletion) => deletion.kind === wanted).map(({ id }) => id);
  const taskIds = new Set<string | null>(idsOf('tasks'));
  const childKind = TASK_CHILD_KINDS.find((child) => child === kind);
  if (!childKind || taskIds.size === 0) return idsOf(kind);
  const orphans = [...tables[childKind].values()].filter(({ taskId }) => taskIds.has(taskId));
  return [...idsOf(kind), ...orphans.map(({ id }) => id)];
}

/** A table that does not change keeps its identity and wakes no selector, and so do all of them. */
export function withChanges(tables: Tables, { deleted = [], ...stored }: ChangeSet): Tables {
  return RECORD_KINDS.reduce((result, kind) => {
    const table: Table<{ id: string }> = tables[kind];
    const changed = table.with(stored[kind] ?? [], deletedIdsOf(kind, tables, deleted));
    return changed === table ? result : { ...result, [kind]: changed };
  }, tables);
}
