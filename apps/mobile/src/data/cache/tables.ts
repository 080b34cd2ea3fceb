import {
  type ChangeSet,
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  TASK_CHILD_KINDS,
} from '@baton/domain';

export type Tables = { [Kind in RecordKind]: ReadonlyMap<string, RecordOf<Kind>> };

export const EMPTY_TABLES = Object.fromEntries(
  RECORD_KINDS.map((kind) => [kind, new Map()]),
) as unknown as Tables;

/**
 * Applies change sets in turn, each of which may depend on the result so far. A table is copied
 * once and only if it changes, so the others keep their identity and wake no selector.
 */
export function withChanges(base: Tables, steps: ((tables: Tables) => ChangeSet)[]): Tables {
  const tables = { ...base };
  const writable = (kind: RecordKind): Map<string, unknown> => {
    if (tables[kind] === base[kind])
      Object.assign(tables, { [kind]: new Map<string, unknown>(base[kind]) });
    return tables[kind] as Map<string, unknown>;
  };
  const dropChildren = (taskIds: Set<string | null>): void => {
    for (const kind of TASK_CHILD_KINDS) {
      for (const child of tables[kind].values()) {
        if (taskIds.has(child.taskId)) writable(kind).delete(child.id);
      }
    }
  };

  for (const step of steps) {
    const { deleted = [], ...changes } = step(tables);
    for (const { kind, id } of deleted) if (tables[kind].has(id)) writable(kind).delete(id);
    const deletedTasks = deleted.filter(({ kind }) => kind === 'tasks');
    if (deletedTasks.length > 0) dropChildren(new Set(deletedTasks.map(({ id }) => id)));
    for (const kind of RECORD_KINDS) {
      for (const record of changes[kind] ?? []) {
        if (tables[kind].get(record.id) !== record) writable(kind).set(record.id, record);
      }
    }
  }
  return tables;
}
