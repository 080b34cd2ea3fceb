/** Crockford's base 32: no letter that could be taken for a digit. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Each kind of code has its own length, so one field can take them all. */
export const CODE_LENGTHS = { invite: 12, device: 16, recovery: 24 } as const;
export type CodeKind = keyof typeof CODE_LENGTHS;

export interface Code {
  kind: CodeKind;
  code: string;
}

/** Reads a code however it was pasted: bare, spaced, in lower case, or as a link in a message. */
export function readCode(pasted: string): Code | null {
  const typed = /\/(?:join|link)\/([a-z\d-]+)/i.exec(pasted)?.[1] ?? pasted;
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
