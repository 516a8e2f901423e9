import { readCode, SIGNED_CODE_LENGTH } from '@event-companion/contract/shared/codes';

const LONGEST_SEARCH = 200;
/** What a hand scanner is in the middle of typing, alone or after text that was left in the box. */
const CODE_SO_FAR = /^(EC[CRB][A-Z2-7]*|https?:.*)$|(EC[CRB][A-Z2-7]{14,}|ec[crb][a-z2-7]{14,})$/;

/** What to search for. A code must not be sent as a search, which would put it in an address. */
export function searchIn(text: string): string {
  return CODE_SO_FAR.test(text.trim()) ? '' : text.trim().slice(0, LONGEST_SEARCH);
}

/** What Enter sends to the door, if anything. A scanned code counts whatever stands before it. */
export function codeIn(text: string): string | undefined {
  const typed = text.trim();
  const code = [typed, typed.slice(-SIGNED_CODE_LENGTH)].find((part) => readCode(part).kind !== 'unknown');
  return code ?? (CODE_SO_FAR.test(typed) ? typed : undefined);
}
