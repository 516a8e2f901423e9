/** Each kind of signed code starts with its own letters, so any scanner can say what a code is for. */
export const CODE_PREFIX = { credential: 'ECC', room: 'ECR', booth: 'ECB' } as const;
export type CodeKind = keyof typeof CODE_PREFIX;

/** No 0/O, 1/I/L or U/V, which people confuse when they read a code aloud or type it. */
export const SHORT_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTWXYZ';
export const SHORT_CODE_LENGTH = 8;
/** With its prefix. */
export const SIGNED_CODE_LENGTH = 83;

/** A room's code works from this long before its session to this long after. */
export const ROOM_CODE_MARGIN_MS = 15 * 60_000;

const SHORT_CODE = new RegExp(`^[${SHORT_CODE_ALPHABET}]{${SHORT_CODE_LENGTH}}$`);
const SIGNED_CODE = new RegExp(`(?:^|[?&]CODE=)(EC[A-Z][A-Z2-7]{${SIGNED_CODE_LENGTH - 3}})$`);

export type ReadCode = { kind: CodeKind | 'short'; code: string } | { kind: 'unknown' };

/** Tells what a scanned or typed text is. A signed code may come alone or as the `code` of a link. */
export function readCode(text: string): ReadCode {
  const upper = text.trim().toUpperCase();
  const signed = SIGNED_CODE.exec(upper)?.[1];
  const kind = (Object.keys(CODE_PREFIX) as CodeKind[]).find((name) => signed?.startsWith(CODE_PREFIX[name]));
  if (signed && kind) return { kind, code: signed };
  const short = upper.replace(/[\s-]/g, '');
  return SHORT_CODE.test(short) ? { kind: 'short', code: short } : { kind: 'unknown' };
}

export function formatShortCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
