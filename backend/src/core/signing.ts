import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  CODE_PREFIX,
  type CodeKind,
  readCode,
  SHORT_CODE_ALPHABET,
  SHORT_CODE_LENGTH,
} from '@event-companion/contract/shared/codes';
import { base32nopad } from '@scure/base';

/** What a signed code holds: a registration, session or sponsor, its event, and which issue of the code this is. */
export interface CodeContent {
  id: string;
  eventId: string;
  version: number;
}

/** A signed code holds its version in two bytes. */
export const CODE_VERSIONS = 0x10000;

const CONTENT_BYTES = 34;
const MAC_BYTES = 16;

function uuidAt(bytes: Buffer, offset: number): string {
  return bytes.toString('hex', offset, offset + 16).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Makes 83-character codes in upper-case base32, which a QR code holds in 33 modules a side. */
export class Signer {
  readonly #key: Buffer;

  constructor(key: Buffer) {
    this.#key = key;
  }

  /** A keyed digest that is good for one purpose only. */
  mac(purpose: string, content: Buffer | string): Buffer {
    return createHmac('sha256', this.#key).update(`${purpose}\0`).update(content).digest().subarray(0, MAC_BYTES);
  }

  sign(kind: CodeKind, { id, eventId, version }: CodeContent): string {
    const content = Buffer.alloc(CONTENT_BYTES);
    content.write((id + eventId).replaceAll('-', ''), 'hex');
    content.writeUInt16BE(version % CODE_VERSIONS, 32);
    return CODE_PREFIX[kind] + base32nopad.encode(Buffer.concat([content, this.mac(kind, content)]));
  }

  /** The content of a scanned text, if it is a code of this kind that this chapter signed. */
  verify(kind: CodeKind, text: string): CodeContent | undefined {
    const read = readCode(text);
    if (read.kind !== kind) return undefined;
    const bytes = Buffer.from(base32nopad.decode(read.code.slice(CODE_PREFIX[kind].length)));
    const content = bytes.subarray(0, CONTENT_BYTES);
    if (!timingSafeEqual(bytes.subarray(CONTENT_BYTES), this.mac(kind, content))) return undefined;
    return { id: uuidAt(content, 0), eventId: uuidAt(content, 16), version: content.readUInt16BE(32) };
  }
}

export function newShortCode(): string {
  return Array.from(
    { length: SHORT_CODE_LENGTH },
    () => SHORT_CODE_ALPHABET[randomInt(SHORT_CODE_ALPHABET.length)],
  ).join('');
}
