/** Pinned to 1.4.4, which ships no types: the 1.6 binaries crash Node 20. */
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}

declare module 'woff2sfnt-sfnt2woff' {
  export function toSfnt(woff: Buffer): Buffer;
}
