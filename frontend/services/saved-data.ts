import AsyncStorage from '@react-native-async-storage/async-storage';
import { takeTurns } from '@/utils/take-turns';

/**
 * What the device keeps for the signed-in person. Android's AsyncStorage holds 6 MB in all and cannot read a row over
 * 2 MB, so a value is a head row plus pieces, and the oldest values make room for new ones.
 */
const PREFIX = 'saved-v1';
const HEAD = `${PREFIX}:head:`;
const PIECE_LENGTH = 500_000;
const BUDGET_BYTES = 4_800_000;

/** `cache` may be evicted for room. `keep` stays until it is removed or the person signs out. */
export type Retention = 'cache' | 'keep';

interface Head {
  key: string;
  pieces: number;
  bytes: number;
  savedAt: number;
  retention: Retention;
}

/** A value spans several rows, so reads and writes take turns. */
const inTurn = takeTurns();

const pieceKeys = ({ key, pieces }: Head): string[] =>
  Array.from({ length: pieces }, (_, index) => `${PREFIX}:piece:${index}:${key}`);
const drop = (heads: Head[]): Promise<void> =>
  AsyncStorage.multiRemove(heads.flatMap((head) => [HEAD + head.key, ...pieceKeys(head)]));

function split(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    const splitsPair = (text.codePointAt(start + PIECE_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PIECE_LENGTH - (splitsPair ? 1 : 0);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

async function readHeads(key?: string): Promise<Head[]> {
  const keys =
    key === undefined ? (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(HEAD)) : [HEAD + key];
  return (await AsyncStorage.multiGet(keys)).flatMap(([, json]) => (json ? [JSON.parse(json) as Head] : []));
}

async function store(head: Head, pieces: string[]): Promise<void> {
  const heads = await readHeads();
  const others = heads.filter(({ key }) => key !== head.key);
  const evictable = others.filter(({ retention }) => retention === 'cache').sort((a, b) => a.savedAt - b.savedAt);
  let excess = others.reduce((sum, { bytes }) => sum + bytes, head.bytes) - BUDGET_BYTES;
  if (excess > evictable.reduce((sum, { bytes }) => sum + bytes, 0)) throw new Error('There is no room to save this.');
  const evicted = evictable.filter(({ bytes }) => (excess -= bytes) + bytes > 0);
  if (evicted.length > 0) await drop(evicted);

  const rows = pieceKeys(head).map((name, index): [string, string] => [name, pieces[index] ?? '']);
  const write = (): Promise<void> => AsyncStorage.multiSet([...rows, [HEAD + head.key, JSON.stringify(head)]]);
  // Some browsers allow less than the budget.
  await write()
    .catch(() => drop(evictable).then(write))
    .catch(async (error: unknown) => {
      // The pieces that did fit would take the room of what must be kept.
      if (head.retention === 'cache') await drop([head]);
      throw error;
    });
  const leftOver = heads.filter(({ key }) => key === head.key).flatMap((old) => pieceKeys(old).slice(head.pieces));
  if (leftOver.length > 0) await AsyncStorage.multiRemove(leftOver);
}

/** Resolves to whether the value is now safely on the device. */
export function writeSaved(key: string, value: unknown, retention: Retention): Promise<boolean> {
  const json = JSON.stringify(value);
  const pieces = split(json);
  const head = {
    key,
    pieces: pieces.length,
    bytes: new TextEncoder().encode(json).length,
    savedAt: Date.now(),
    retention,
  };
  return inTurn(() => store(head, pieces)).then(
    () => true,
    () => false,
  );
}

/** Undefined if nothing was saved, or it cannot be read. */
export function readSaved<T>(key: string): Promise<T | undefined> {
  return inTurn(async () => {
    const [head] = await readHeads(key);
    return head && (JSON.parse((await AsyncStorage.multiGet(pieceKeys(head))).map(([, piece]) => piece).join('')) as T);
  }).catch(() => undefined);
}

export function savedKeys(): Promise<string[]> {
  return inTurn(readHeads).then(
    (heads) => heads.map(({ key }) => key),
    () => [],
  );
}

export function removeSaved(key: string): Promise<void> {
  return inTurn(async () => {
    const heads = await readHeads(key);
    if (heads.length > 0) await drop(heads);
  });
}

export function wipeSaved(): Promise<void> {
  return inTurn(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(`${PREFIX}:`));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });
}
