/** Crockford's base 32: no letter that could be taken for a digit. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Each kind of code has its own length, so one field can take them all. */
export const CODE_LENGTHS = { invite: 12, device: 16, recovery: 24 } as const;
export type CodeKind = keyof typeof CODE_LENGTHS;

export interface Code {
  kind: CodeKind;
  code: string;
}

const LINK = /\/(?:join|link)\/([a-z\d-]+)/i;
/** A code as it is shown, in fours, or written as one word. */
const IN_FOURS_OR_WHOLE =
  /(?<![\p{L}\p{N}])(?:[a-z\d]{12,24}|[a-z\d]{4}(?:[\s–-]+[a-z\d]{4}){2,})(?![\p{L}\p{N}])/giu;

function codeOf(typed: string): Code | null {
  const code = typed
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
  const kinds = Object.keys(CODE_LENGTHS) as CodeKind[];
  const kind = kinds.find((candidate) => CODE_LENGTHS[candidate] === code.length);
  return kind && [...code].every((letter) => CODE_ALPHABET.includes(letter))
    ? { kind, code }
    : null;
}

/** Words of four letters may stand beside a code. They show by their case or their letters. */
function withoutWords(groups: string[]): string[] {
  const isInCapitals = groups.some((group) => /^(?=.*[A-Z])[A-Z\d]+$/.test(group));
  const isCode = (group: string): boolean =>
    /\d/.test(group) || !(isInCapitals ? /[a-z]/ : /[ilou]|[A-Z][a-z]/).test(group);
  return groups.slice(groups.findIndex(isCode), groups.findLastIndex(isCode) + 1);
}

/** What a run of groups may hold, should a word still stand at either end. */
function readingsOf(run: string): string[] {
  const groups = withoutWords(run.split(/[\s–-]+/));
  const mayBeWord = (group = ''): boolean => /^(?=.*[aey])[a-z]{4}$/.test(group);
  return [
    groups,
    mayBeWord(groups[0]) ? groups.slice(1) : [],
    mayBeWord(groups.at(-1)) ? groups.slice(0, -1) : [],
  ].map((reading) => reading.join(''));
}

/** The longest, because three groups of a recovery code would pass for an invite. */
function codeAmongWords(message: string): Code | undefined {
  return (message.match(IN_FOURS_OR_WHOLE) ?? [])
    .flatMap(readingsOf)
    .filter((reading) => /[a-z]/i.test(reading) && /\d|^[A-Z]+$/.test(reading))
    .flatMap((reading) => codeOf(reading) ?? [])
    .sort((a, b) => b.code.length - a.code.length)[0];
}

/** Reads a code however it was pasted: bare, spaced, in lower case, as a link or in a message. */
export function readCode(pasted: string): Code | null {
  const linked = LINK.exec(pasted)?.[1];
  if (linked) return codeOf(linked);
  const isBare = /^[A-Z\d\s-]+$|^[a-z\d\s-]+$/.test(pasted);
  const whole = codeOf(pasted);
  return isBare && whole ? whole : (codeAmongWords(pasted) ?? whole);
}
