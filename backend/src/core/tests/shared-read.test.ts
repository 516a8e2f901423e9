import { expect, test } from 'vitest';
import type { Db } from '../database';
import { sharedRead } from '../shared-read';

const db = {} as Db;

test('those who ask during a read share the next one, so they see what changed meanwhile', async () => {
  let [stored, reads] = ['old', 0];
  const read = sharedRead(async (_db, key) => `${key} ${stored} ${++reads}`);
  const first = read(db, 'a');
  stored = 'new';
  const later = [read(db, 'a'), read(db, 'a'), read(db, 'b')];
  expect(await Promise.all([first, ...later])).toEqual(['a old 1', 'a new 3', 'a new 3', 'b new 2']);
  expect(await read(db, 'a')).toBe('a new 4');
});

test('a failed read fails nobody who asked after it began', async () => {
  let reads = 0;
  const read = sharedRead(async () => (++reads === 1 ? Promise.reject(new Error('Lost')) : reads));
  const [first, second] = [read(db, 'a'), read(db, 'a')];
  await expect(first).rejects.toThrow('Lost');
  expect(await second).toBe(2);
});
