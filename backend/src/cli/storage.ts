import { join, resolve } from 'node:path';
import { openEmbedded } from '../adapters/embedded-database';
import type { OpenOptions } from '../adapters/migrations';
import { openPostgres } from '../adapters/postgres-database';
import { postgresSignals } from '../adapters/postgres-signals';
import type { Database } from '../core/database';
import type { ShareSignals } from '../core/sockets';
import { readStorageSettings } from './settings';

/** Where a chapter's data is. Media are in the directory, and so is the database unless it is PostgreSQL. */
export interface Storage {
  dataDir: string;
  databaseUrl?: string;
}

/** Flags come before settings. `--data-dir` alone means the embedded database in it, whatever `DATABASE_URL` says. */
export function storageFrom(flags: Partial<Storage>, environment: NodeJS.ProcessEnv): Storage {
  if (flags.dataDir) return { dataDir: resolve(flags.dataDir), databaseUrl: flags.databaseUrl };
  const { DATA_DIR, DATABASE_URL } = readStorageSettings(environment);
  return { dataDir: resolve(DATA_DIR), databaseUrl: flags.databaseUrl ?? DATABASE_URL };
}

export const mediaDirOf = ({ dataDir }: Storage): string => join(dataDir, 'media');

export function openDatabase({ dataDir, databaseUrl }: Storage, options?: OpenOptions): Promise<Database> {
  return databaseUrl ? openPostgres(databaseUrl, options) : openEmbedded(dataDir, options);
}

export function signalsOf({ databaseUrl }: Storage): ShareSignals | undefined {
  return databaseUrl ? postgresSignals(databaseUrl) : undefined;
}
