import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { SHORT_CODE_LENGTH } from './codes';

/**
 * The door list is cut into parts by the first byte of each registration's id, and each part has a stamp that changes
 * with its content. A device sends the stamps it holds and gets only the parts that differ.
 */
export const PARTS = 256;
export const STAMP_LENGTH = 8;
export const EMPTY_STAMP = '0'.repeat(STAMP_LENGTH);

export function partOf(registrationId: string): number {
  return parseInt(registrationId.slice(0, 2), 16);
}

export function stampOf(stamps: string, part: number): string {
  return stamps.slice(part * STAMP_LENGTH, (part + 1) * STAMP_LENGTH);
}

/**
 * What a saved list knows a code by. A short code has only 39 bits, so a full digest of it could be reversed by trying
 * them all. Its digest keeps 24 bits, which some 30,000 codes share, and the server allows nobody that many guesses.
 */
export function codeDigest(eventId: string, code: string): string {
  return bytesToHex(sha256(utf8ToBytes(`${eventId}:${code}`))).slice(0, code.length === SHORT_CODE_LENGTH ? 6 : 16);
}
