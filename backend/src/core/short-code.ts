import { randomInt } from 'node:crypto';

import { SHORT_CODE_ALPHABET, SHORT_CODE_LENGTH } from '@aaiye/rules/short-code';

export function newShortCode(): string {
  const pick = (): string => SHORT_CODE_ALPHABET.charAt(randomInt(SHORT_CODE_ALPHABET.length));
  return Array.from({ length: SHORT_CODE_LENGTH }, pick).join('');
}

/** A code as it is stored, from one typed in any case and with any spaces, dashes or #. */
export function readShortCode(typed: string): string {
  return typed.replace(/[#\s\p{Pd}]/gu, '').toUpperCase();
}
