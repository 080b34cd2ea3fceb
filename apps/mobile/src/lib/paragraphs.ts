export function paragraphs(...texts: (string | null)[]): string {
  return texts.filter(Boolean).join('\n\n');
}
