export function oldestOnTask<Item extends { taskId: string; createdAt: string }>(
  records: ReadonlyMap<string, Item>,
  taskId: string,
): Item[] {
  return [...records.values()]
    .filter((record) => record.taskId === taskId)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}
