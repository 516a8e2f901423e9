import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** This module runs from `backend/src/core` and, bundled, from `backend/dist`. */
function findBackend(from: string): string {
  if (existsSync(join(from, 'migrations'))) return from;
  if (dirname(from) === from) throw new Error('The migrations folder is missing from this installation.');
  return findBackend(dirname(from));
}

const backend = findBackend(dirname(fileURLToPath(import.meta.url)));

export const MIGRATIONS_DIR = join(backend, 'migrations');
export const WEB_BUILD_DIR = join(backend, '../frontend/dist');
