import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { workspaceForFile } from '../../../testing/command';
import { MOST_URGENT_IN_A_ROW } from '../../adapters/connection-queue';
import { EMBEDDED_VERSION, openEmbedded, UPKEEP_INTERVAL_MS } from '../../adapters/embedded-database';
import { Context } from '../../core/context';
import type { Services } from '../../core/services';

const { directory } = workspaceForFile();
let database: Awaited<ReturnType<typeof openEmbedded>>;

beforeAll(async () => {
  // What a first start leaves behind when it is stopped halfway.
  fs.mkdirSync(join(directory, 'database.partial'));
  fs.writeFileSync(join(directory, 'database.partial/PG_VERSION'), String(EMBEDDED_VERSION));
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  database = await openEmbedded(directory);
  await database.db.execute(sql`create table notes (n int)`);
});
afterAll(() => void vi.useRealTimers());

const valueOf = async (query: string) => Object.values((await database.client.query<object>(query)).rows[0]!)[0];

test('a second opener of the directory is refused', () =>
  expect(openEmbedded(directory)).rejects.toThrow('Another Event Companion process'));

test("every commit syncs PostgreSQL's log to the disk before it is acknowledged", async () => {
  const wal = join(directory, 'database/pg_wal');
  const logFiles = fs.readdirSync(wal).map((name) => fs.statSync(join(wal, name)).ino);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 20; n++) {
    fsync.mockClear();
    await database.transaction((tx) => tx.execute(sql`insert into notes values (${n})`));
    expect(logFiles).toContain(fs.fstatSync(fsync.mock.lastCall![0]).ino);
  }
  fsync.mockRestore();
});

test('the timer vacuums and checkpoints', async () => {
  const lastCheckpoint = () => valueOf('select checkpoint_lsn::text from pg_control_checkpoint()');
  await database.db.execute(sql`delete from notes`);
  const before = await lastCheckpoint();
  expect(await valueOf(`select pg_relation_size('notes')::int`)).toBeGreaterThan(0);
  vi.advanceTimersByTime(UPKEEP_INTERVAL_MS);
  await expect.poll(lastCheckpoint, { timeout: 30_000 }).not.toBe(before);
  expect(await valueOf(`select pg_relation_size('notes')::int`)).toBe(0);
});

test('work inside a transaction gets its handle, and other work waits outside it', async () => {
  const context = new Context({ database, clock: () => new Date() } as unknown as Services);
  let outside: Promise<unknown> | undefined;
  const undone = context.transaction(async () => {
    await context.transaction(() => context.db.execute(sql`insert into notes values (1)`));
    outside = database.client.query('insert into notes values (2)');
    throw new Error('Changed my mind');
  });
  await expect(undone).rejects.toThrow('Changed my mind');
  await outside;
  expect(await valueOf('select array_agg(n) from notes')).toEqual([2]);
});

/** Writes numbers the way a request would, one statement after another. */
async function note(numbers: number[], { urgent = false } = {}) {
  const context = new Context({ database, clock: () => new Date() } as unknown as Services, { urgent });
  for (const n of numbers) await context.db.execute(sql`insert into notes values (${n})`);
}
const takeNotes = async () =>
  (await valueOf(
    'with taken as (delete from notes returning n, ctid) select array_agg(n order by ctid) from taken',
  )) as number[];

test('an urgent request that arrives behind a queue waits only for the transaction under way', async () => {
  await takeNotes();
  let scan: Promise<void> | undefined;
  const underWay = database.transaction(async (tx) => {
    await tx.execute(sql`insert into notes values (1)`);
    // Like a request from the network, it is not seen until the event loop has a turn.
    setImmediate(() => (scan = note([101, 102, 103], { urgent: true })));
    await tx.execute(sql`insert into notes values (2)`);
  });
  await Promise.all([underWay, note([3]), note([4])]);
  await scan;
  expect(await takeNotes()).toEqual([1, 2, 101, 102, 103, 3, 4]);
});

test('an urgent statement is prepared once, outlives an error, and is synced to the disk', async () => {
  const insert = (n: number) => database.urgentDb.execute(sql`insert into notes values (6 / ${n})`);
  await expect(insert(0)).rejects.toMatchObject({ cause: { code: '22012' } });
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await insert(2);
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();
  expect(await takeNotes()).toEqual([3]);
  expect(await valueOf(`select count(*)::int from pg_prepared_statements where statement like '%6 /%'`)).toBe(1);
});

test('a flood of urgent requests still lets other work through', async () => {
  // An ordinary piece ends any run of urgent ones.
  await database.db.execute(sql`delete from notes`);
  const flood = Array.from({ length: 2 * MOST_URGENT_IN_A_ROW }, () => note([1], { urgent: true }));
  await Promise.all([...flood, note([2])]);
  expect((await takeNotes()).indexOf(2)).toBe(MOST_URGENT_IN_A_ROW);
});

test('a database of a newer release is refused, by its migrations or by its format on disk', async () => {
  await database.client.exec(
    `insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9000000000000)`,
  );
  await database.close();
  await expect(openEmbedded(directory)).rejects.toThrow('newer release');

  const versionFile = join(directory, 'database/PG_VERSION');
  expect(Number(fs.readFileSync(versionFile, 'utf8'))).toBe(EMBEDDED_VERSION);
  fs.writeFileSync(versionFile, String(EMBEDDED_VERSION + 1));
  await expect(openEmbedded(directory)).rejects.toThrow('newer release');
});
