import { CODE_PREFIX } from '@event-companion/contract/shared/codes';

const BASE32 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';

/** The ids in a signed code. Only the server can tell whether they are genuine. */
export function idsIn(code: string): { id: string; eventId: string } {
  const bits = [...code.slice(CODE_PREFIX.credential.length)]
    .map((letter) => BASE32.indexOf(letter).toString(2).padStart(5, '0'))
    .join('');
  const hex = bits.replace(/..../g, (nibble) => parseInt(nibble, 2).toString(16));
  const uuidAt = (start: number): string =>
    hex.slice(start, start + 32).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return { id: uuidAt(0), eventId: uuidAt(32) };
}
