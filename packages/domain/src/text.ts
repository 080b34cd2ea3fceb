// Unicode decomposition leaves these letters whole.
const UNDECOMPOSED: Record<string, string> = { ł: 'l', ß: 'ss', ø: 'o', đ: 'd', æ: 'ae', œ: 'oe' };

/** Lower case without diacritics, for comparing text as people type it. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[łßøđæœ]/g, (letter) => UNDECOMPOSED[letter] ?? letter);
}

export function cutAtWord(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const lastSpace = text.lastIndexOf(' ', maxLength);
  const cut = text.slice(0, lastSpace > 0 ? lastSpace : maxLength);
  return cut.replace(/[\uD800-\uDBFF]$/, '').trimEnd();
}

/** Orders instants, days and ids, which need none of a collator's cost. */
export function compareKeys(a: string, b: string): number {
  return a < b ? -1 : Number(a !== b);
}
