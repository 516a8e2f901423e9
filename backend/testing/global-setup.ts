import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openInMemory } from '../src/adapters/embedded-database';
import { findPostgres, startPostgres } from './throwaway-postgres';

async function snapshotEmbedded(): Promise<() => Promise<void>> {
  const directory = await mkdtemp(join(tmpdir(), 'event-companion-snapshot-'));
  const database = await openInMemory();
  process.env.TEST_EMBEDDED_SNAPSHOT = join(directory, 'database.tar');
  await writeFile(
    process.env.TEST_EMBEDDED_SNAPSHOT,
    Buffer.from(await (await database.client.dumpDataDir('none')).arrayBuffer()),
  );
  await database.close();
  return () => rm(directory, { recursive: true });
}

/** Starts the one engine that this run's tests use. */
export default async function setUp(): Promise<() => unknown> {
  if (process.env.TEST_ENGINE === 'embedded' || !findPostgres()) return snapshotEmbedded();
  const postgres = await startPostgres(['fsync=off', 'deadlock_timeout=200ms']);
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.remove;
}
