export const search = {
  field: 'Search tasks',
  prompt: 'Find any task',
  promptHint: 'Type words from its title or notes, a colleague’s name or a project.',
  empty: 'No tasks found',
  emptyHint: 'Try fewer words. Tasks closed more than 30 days ago may not be listed.',
  clear: 'Clear search',
  more: 'Only the first %{count} are shown. Add a word to narrow the search.',
};
