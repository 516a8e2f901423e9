import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import * as tar from 'tar';
import { beforeAll, expect, test, vi } from 'vitest';
import { TOMORROW, workspaceForFile } from '../../../testing/command';
import { createDatabase, hasPostgres } from '../../../testing/databases';
import { Person } from '../../../testing/person';
import { MIGRATIONS } from '../../adapters/migrations';
import { backUp, restore } from '../backup';
import { openDatabase, type Storage } from '../storage';

vi.mock('drizzle-orm/migrator', { spy: true });

const workspace = workspaceForFile();
const path = (name: string) => join(workspace.directory, name);
const AWKWARD = 'Łukasz "Ł" O\'Neil, (PMP) \\ {x} 李 😀';
let scene: Awaited<ReturnType<typeof setScene>>;

async function setScene() {
  const server = await workspace.start(['local']);
  const event = await server.createEvent({ ...TOMORROW, description: 'One line\nand\tanother\u2028and a third' });
  const member = await server.attendee(event, AWKWARD);
  await member.ok('PATCH /me', { body: { socials: [{ network: 'Site', url: 'https://example.org/?a="b"' }] } });
  const file = { name: 'notes.txt', content: 'Minutes' };
  const { url } = await server.organizer.ok('POST /media', { query: { kind: 'document' }, file });
  expect(await server.command.stop()).toBe(0);
  return { event, member, mediaUrl: url };
}

/** The files in a backup, with each table's rows in a fixed order. */
function contentsOf(file: string) {
  const contents: Record<string, string[]> = {};
  tar.list({
    file,
    sync: true,
    onReadEntry(entry) {
      const chunks: Buffer[] = [];
      entry.on('data', (chunk) => chunks.push(chunk));
      entry.on('end', () => (contents[entry.path] = Buffer.concat(chunks).toString().split('\n').sort()));
    },
  });
  expect(contents['tables/users.jsonl']?.join()).toContain('Łukasz');
  return contents;
}

beforeAll(async () => {
  scene = await setScene();
  const database = await openDatabase({ dataDir: path('data/local') });
  await database.db.execute(sql`select setval('socket_io_attachments_id_seq', 41)`);
  await database.db.execute(sql`insert into spent_sign_ins select n, now() from generate_series(1, 4500) n`);
  await database.close();
  const made = await workspace.run(['backup', 'first.tgz', '--data-dir', 'data/local']);
  expect(made).toEqual({ code: 0, output: expect.stringContaining('people: 2, events: 1, media files: 1') });
});

test('a backup is private, and replaces no file', async () => {
  expect(statSync(path('first.tgz')).mode & 0o777).toBe(0o600);
  await expect(backUp(path('first.tgz'), { dataDir: path('data/local') })).rejects.toThrow('already exists');
  await expect(backUp(path('none.tgz'), { dataDir: path('mistyped') })).rejects.toThrow('There is no chapter');
  expect(existsSync(path('mistyped'))).toBe(false);
});

test.runIf(hasPostgres)(
  'a chapter moves to PostgreSQL whole, with its sign-ins and credentials still good',
  async () => {
    const storage = { dataDir: path('moved'), databaseUrl: await createDatabase() };
    const flags = ['--data-dir', storage.dataDir, '--database-url', storage.databaseUrl];
    expect(await workspace.run(['restore', 'first.tgz', ...flags])).toEqual({
      code: 0,
      output: expect.stringContaining('Restored'),
    });
    await backUp(path('moved.tgz'), storage);
    expect(contentsOf(path('moved.tgz'))).toEqual(contentsOf(path('first.tgz')));
    expect(String(contentsOf(path('moved.tgz'))['manifest.json'])).toContain('"socket_io_attachments_id_seq":"41"');

    const server = await workspace.start(['local', ...flags]);
    expect((await new Person(server, scene.member.token).ok('GET /me')).name).toBe(AWKWARD);
    const body = { eventId: scene.event.id, qrToken: scene.member.registration.qrToken };
    expect((await server.organizer.ok('POST /checkins', { body })).message).toBe('Checked in');
    expect(await (await fetch(server.url + scene.mediaUrl)).text()).toBe('Minutes');
    await expect(restore(path('first.tgz'), storage, true)).rejects.toThrow('A server is running');

    // Restoring checks every foreign key, so a backup that mixed two instants of this rush would fail.
    let rushing = true;
    const rush = Array.from({ length: 6 }, async () => {
      while (rushing) await server.attendee(scene.event);
    });
    await backUp(path('busy.tgz'), storage).finally(() => (rushing = false));
    await Promise.all(rush);
    await server.command.stop();
    await restore(path('busy.tgz'), storage, true);
  },
);

test('restore overwrites only when asked, and never with a damaged or newer backup', async () => {
  const storage: Storage = { dataDir: path('data/local') };
  const later = path('data/local/media/later.txt');
  writeFileSync(later, 'Uploaded after the backup');
  const database = await openDatabase(storage);
  await database.db.execute(sql`update users set name = 'Changed after the backup'`);
  await database.close();
  await expect(restore(path('first.tgz'), storage)).rejects.toThrow('add --overwrite');

  const whole = readFileSync(path('first.tgz'));
  for (const bytes of [whole.subarray(0, whole.length / 2), Buffer.from('Not a backup')]) {
    writeFileSync(path('damaged.tgz'), bytes);
    await expect(restore(path('damaged.tgz'), storage, true)).rejects.toThrow('is damaged');
  }
  const manifest = { format: 1, migrations: [9e12], rowCounts: {}, sequences: {}, mediaSizes: {} };
  writeFileSync(path('manifest.json'), JSON.stringify(manifest));
  await tar.create({ file: path('newer.tgz'), cwd: workspace.directory, gzip: true }, ['manifest.json']);
  await expect(restore(path('newer.tgz'), storage, true)).rejects.toThrow('newer release');
  expect(existsSync(later)).toBe(true);

  await restore(path('first.tgz'), storage, true);
  await backUp(path('again.tgz'), storage);
  expect(contentsOf(path('again.tgz'))).toEqual(contentsOf(path('first.tgz')));
  expect(readdirSync(storage.dataDir).sort()).toEqual(['database', 'lock', 'media']);
});

test.runIf(hasPostgres)('a backup from an earlier release is loaded in its own shape, then migrated', async () => {
  const later = { sql: ['alter table users rename name to full_name'], folderMillis: 9e12, hash: '', bps: true };
  const migrations = [...readMigrationFiles(MIGRATIONS), later];
  vi.mocked(readMigrationFiles).mockReturnValue(migrations);
  const storage = { dataDir: path('upgraded'), databaseUrl: await createDatabase() };
  await restore(path('first.tgz'), storage);
  const database = await openDatabase(storage);
  const { rows } = await database.db.execute(sql`select full_name from users`).finally(() => database.close());
  expect(rows).toContainEqual({ full_name: AWKWARD });
});
