import { CODE_PREFIX } from '@event-companion/contract/shared/codes';
import { base32nopad, hex } from '@scure/base';

/** The ids in a signed code that `readCode` has recognised. Only the server can tell whether they are genuine. */
export function idsIn(code: string): { id: string; eventId: string } {
  const bytes = base32nopad.decode(code.slice(CODE_PREFIX.credential.length));
  const uuidAt = (start: number): string =>
    hex.encode(bytes.subarray(start, start + 16)).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return { id: uuidAt(0), eventId: uuidAt(16) };
}
