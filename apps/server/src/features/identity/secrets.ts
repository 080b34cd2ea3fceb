import { createHash, randomInt } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTHS, type CodeKind } from '@baton/domain';

/** Every secret is long and random, so a fast hash without salt is enough. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function randomCode(kind: CodeKind): string {
  const randomLetter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTHS[kind] }, randomLetter).join('');
}
