/** Bullets, check boxes and an e-mail's quotation marks. A sign, as in "-5 °C", is none. */
const MARKS = /^\s*(?:[-*+–—]\s+|[•◦▪‣·●☐☑✓✔]\s*|\[[ xX]?\]\s*|\(?\d{1,2}\)\s+)+/u;
const QUOTING = /^(?:>\s?)+/;
const NUMBERING = /^\s*(\d{1,3})\.\s+(?!\d)/;
/** Words that no task ends with. */
const DANGLING =
  /(?:[,:&]|\s(?:the|a|to|by|for|with|and|or|of|from|und|für|bis|der|die|das|et|pour|le|la|les|de|con|per|para|il|el|y|e|pro|pre|dla|na|do|het|en))$/;
/** Mail programs break a line before a word that would pass about this column. */
const WRAP = { from: 70, to: 80 };

export function withoutListMark(line: string): string {
  return line.replace(MARKS, '');
}

/** "3. May" is a date, so numbers mark a list only when they count up. */
function isNumbered(lines: string[]): boolean {
  const numbers = lines.flatMap((line) => NUMBERING.exec(line)?.[1] ?? []).map(Number);
  return numbers.some((number, at) => numbers[at + 1] === number + 1);
}

function isWrapped(sentence: string, above: string, line: string): boolean {
  if (DANGLING.test(above)) return true;
  if (/[.!?]$/.test(above)) return false;
  const [firstWord = ''] = line.split(' ');
  const wasFull = above.length <= WRAP.to && above.length + firstWord.length >= WRAP.from;
  const dropsCapital = /^\p{Lu}\S*(?: \S+){2}/u.test(sentence) && /^\p{Ll}+(?!\p{L})/u.test(line);
  return wasFull || dropsCapital;
}

/** The tasks in pasted text: one a line, without list marks. A wrapped sentence stays one. */
export function sentencesIn(text: string): string[] {
  const lines = text
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((line) => line.replace(QUOTING, '').trimEnd());
  const hasNumbers = isNumbered(lines);
  const sentences: string[] = [];
  lines.forEach((line, at) => {
    const bare = withoutListMark(hasNumbers ? line.replace(NUMBERING, '') : line);
    const words = bare.trim();
    if (!words || (lines.length > 1 && !/[\p{L}\p{N}\p{So}]/u.test(words))) return;
    const above = lines[at - 1];
    const open = sentences.at(-1);
    if (open && above && bare === line && isWrapped(open, above, words)) {
      sentences[sentences.length - 1] = `${open} ${words}`;
    } else {
      sentences.push(words);
    }
  });
  return sentences;
}

/** Text in which `sentencesIn` finds the same sentences again. */
export function listOf(sentences: string[]): string {
  return sentences
    .map((sentence) => (sentences.length > 1 ? `• ${sentence}` : sentence))
    .join('\n');
}
