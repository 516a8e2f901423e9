import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { endpoints } from '@event-companion/contract';
import * as tar from 'tar';
import { describe, expect, onTestFinished, test } from 'vitest';
import { workspaceForFile } from '../../../testing/command';
import { createDatabase, hasPostgres } from '../../../testing/databases';
import { allRows, type Facts, formatFixtures } from '../../../testing/format-fixtures';
import { Person } from '../../../testing/person';
import { TestServer } from '../../../testing/test-server';
import { diskStore } from '../../adapters/disk-store';
import { restore } from '../backup';
import { mediaDirOf, openDatabase, type Storage } from '../storage';

const { directory } = workspaceForFile();

async function expectWhole(storage: Storage, facts: Facts) {
  const database = await openDatabase(storage);
  const rows = await database.transaction(allRows);
  for (const [table, kept] of Object.entries(facts.rows)) {
    expect(rows[table], table).toHaveLength(kept.length);
    for (const row of kept) expect(rows[table], table).toContainEqual(expect.objectContaining(row));
  }

  const server = Object.assign(new TestServer(), { now: new Date(facts.madeAt) });
  await server.start({ database, files: diskStore(mediaDirOf(storage)) });
  onTestFinished(() => server.stop());
  for (const { route, token, input } of facts.reads.filter((read) => read.route in endpoints))
    await new Person(server, token).ok(route, input);
  expect(await (await fetch(server.url + facts.document.url)).text()).toBe(facts.document.text);
  const { token, qrToken } = facts.guest;
  expect((await new Person(server, token).ok('GET /me/registrations')).items).toMatchObject([{ qrToken }]);
  expect((await server.organizer.ok('POST /checkins', { body: { qrToken } })).message).toBe('Checked in');
}

describe.each(formatFixtures())('the data of $name', ({ name, dataDir: packed, backup, facts }) => {
  test('opens whole as an embedded database', async () => {
    const [dataDir, file] = [join(directory, name), join(directory, `${name}.tar`)];
    mkdirSync(dataDir);
    writeFileSync(file, brotliDecompressSync(readFileSync(packed)));
    await tar.extract({ file, cwd: dataDir });
    await expectWhole({ dataDir }, facts);
  });

  test('is restored whole from its backup', async () => {
    const databaseUrl = hasPostgres ? await createDatabase() : undefined;
    const storage = { dataDir: join(directory, `${name}-restored`), databaseUrl };
    await restore(backup, storage);
    await expectWhole(storage, facts);
  });
});
