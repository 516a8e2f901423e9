import { createWriteStream, existsSync } from 'node:fs';
import { copyFile, link, mkdir, mkdtemp, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import * as tar from 'tar';
import { z } from 'zod';
import { dumpDatabase, dumpSummary, holdsData, loadDatabase } from '../adapters/database-dump';
import { diskStore } from '../adapters/disk-store';
import { hasEmbedded } from '../adapters/embedded-database';
import { newerRelease, splitMigrations } from '../adapters/migrations';
import { LISTENER_NAME } from '../adapters/postgres-signals';
import { type Db, errorCode } from '../core/database';
import { StartError } from '../core/start-error';
import { mediaDirOf, openDatabase, type Storage } from './storage';

const FORMAT = 1;
const MANIFEST = 'manifest.json';

/** A backup is a gzipped tar of this manifest, `tables/` and `media/`. The signing key is a row of `chapter`. */
const manifestSchema = dumpSummary.extend({ mediaSizes: z.record(z.string().regex(/^\w[\w.@-]*$/), z.number()) });
type Manifest = z.output<typeof manifestSchema>;

function describe({ rowCounts, mediaSizes }: Manifest): string {
  return `people: ${rowCounts.users}, events: ${rowCounts.events}, media files: ${Object.keys(mediaSizes).length}`;
}

/** Work space on the same disk as its result, readable by this account alone. */
async function inStaging<T>(parent: string, work: (staging: string) => Promise<T>): Promise<T> {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const staging = await mkdtemp(join(parent, '.event-companion-'));
  try {
    for (const folder of ['tables', 'media']) await mkdir(join(staging, folder));
    return await work(staging);
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}

async function mediaNames(directory: string): Promise<string[]> {
  const entries = existsSync(directory) ? await readdir(directory, { withFileTypes: true }) : [];
  return entries
    .filter((entry) => entry.isFile() && /^\w[\w.@-]*(?<!\.partial)$/.test(entry.name))
    .map((entry) => entry.name);
}

async function stageMedia(from: string, to: string): Promise<Manifest['mediaSizes']> {
  const sizes: Manifest['mediaSizes'] = {};
  for (const name of await mediaNames(from)) {
    const [source, staged] = [join(from, name), join(to, name)];
    try {
      await link(source, staged).catch(() => copyFile(source, staged));
      sizes[name] = (await stat(staged)).size;
    } catch (error) {
      // A running server may have deleted it meanwhile.
      if (errorCode(error) !== 'ENOENT') throw error;
    }
  }
  return sizes;
}

/** Writes the backup and says what it holds. */
export async function backUp(file: string, storage: Storage): Promise<string> {
  if (existsSync(file)) throw new StartError(`${file} already exists. Choose another name.`);
  const nothingThere = new StartError(
    `There is no chapter in ${storage.databaseUrl ? 'that PostgreSQL database' : storage.dataDir}. Name its place with --data-dir or --database-url; \`local\` uses --data-dir data/local.`,
  );
  if (!storage.databaseUrl && !hasEmbedded(storage.dataDir)) throw nothingThere;

  return inStaging(dirname(resolve(file)), async (staging) => {
    const database = await openDatabase(storage, { migrate: false });
    const summary = await database
      .transaction((tx) => dumpDatabase(tx, join(staging, 'tables')))
      .finally(() => database.close());
    if (!summary.rowCounts.chapter) throw nothingThere;
    // A file is stored before its row, so reading media after the tables finds every file that they name.
    const manifest = { ...summary, mediaSizes: await stageMedia(mediaDirOf(storage), join(staging, 'media')) };
    if (summary.rowCounts.media && Object.keys(manifest.mediaSizes).length === 0)
      throw new StartError(
        `The chapter has media, but none are in ${mediaDirOf(storage)}. Check --data-dir or DATA_DIR.`,
      );
    await writeFile(join(staging, MANIFEST), JSON.stringify({ format: FORMAT, ...manifest }));

    const whole = join(staging, 'backup');
    await pipeline(
      tar.create({ cwd: staging, gzip: true, portable: true }, [MANIFEST, 'tables', 'media']),
      createWriteStream(whole, { mode: 0o600, flush: true }),
    );
    await rename(whole, file);
    return `Backed up to ${file} (${describe(manifest)}). It holds personal data and the signing key, so keep it private.`;
  });
}

async function unpack(file: string, staging: string): Promise<Manifest> {
  try {
    tar.extract({
      file,
      // Otherwise it would go on writing after it has reported a damaged file.
      sync: true,
      cwd: staging,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) => 'type' in entry && entry.type === 'File',
    });
    const stored = JSON.parse(await readFile(join(staging, MANIFEST), 'utf8')) as { format: number };
    if (stored.format > FORMAT) throw newerRelease('backup');
    const manifest = manifestSchema.parse(stored);
    splitMigrations(manifest.migrations, 'backup');
    for (const [name, size] of Object.entries(manifest.mediaSizes)) {
      if ((await stat(join(staging, 'media', name))).size !== size) throw new Error(`${name} is cut short.`);
    }
    return manifest;
  } catch (error) {
    if (error instanceof StartError || errorCode(error) === 'ENOSPC') throw error;
    throw new StartError(`${file} is damaged, or is not an Event Companion backup. Nothing was changed.`);
  }
}

async function refuseIfServing(db: Db): Promise<void> {
  const { rows } = await db.execute(
    sql`select 1 from pg_stat_activity where datname = current_database() and application_name = ${LISTENER_NAME}`,
  );
  if (rows.length > 0) throw new StartError('A server is running on this database. Stop it, then restore.');
}

/** Puts a backup in place, all or nothing, and says what it held. */
export async function restore(file: string, storage: Storage, overwrite = false): Promise<string> {
  if (!existsSync(file)) throw new StartError(`There is no file ${file}.`);
  return inStaging(storage.dataDir, async (staging) => {
    const manifest = await unpack(file, staging);
    const files = diskStore(mediaDirOf(storage));

    // Looked at first without migrating, so that a refusal changes nothing.
    const target = await openDatabase(storage, { migrate: false });
    const used = await refuseIfServing(target.db)
      .then(() => holdsData(target.db))
      .finally(() => target.close());
    if (used && !overwrite)
      throw new StartError(
        'There is already data here, and nothing was changed. To replace all of it, add --overwrite.',
      );
    const replaced = used ? await mediaNames(mediaDirOf(storage)) : [];

    const database = await openDatabase(storage);
    try {
      for (const name of Object.keys(manifest.mediaSizes))
        await files.write(name, await readFile(join(staging, 'media', name)));
      await database.transaction((tx) => loadDatabase(tx, join(staging, 'tables'), manifest));
    } finally {
      await database.close();
    }
    for (const name of replaced) if (!(name in manifest.mediaSizes)) await files.remove(name);
    return `Restored ${file} (${describe(manifest)}).`;
  });
}
