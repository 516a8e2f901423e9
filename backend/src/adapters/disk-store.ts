import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { errorCode } from '../core/database';
import { unavailable } from '../core/refusal';
import type { FileStore } from '../core/services';

function storageFailed(cause: unknown): never {
  throw Object.assign(unavailable('File storage is not working right now. Try again in a moment.'), { cause });
}

/** Files in one flat directory, which several processes may share. */
export function diskStore(directory: string): FileStore {
  const pathOf = (name: string): string => join(directory, basename(name));

  async function writeWhole(name: string, bytes: Buffer): Promise<void> {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    const partial = pathOf(`${randomUUID()}.partial`);
    try {
      await writeFile(partial, bytes, { flush: true });
      await rename(partial, pathOf(name));
    } finally {
      // A full disk would otherwise stay full of unfinished files.
      await rm(partial, { force: true });
    }
  }

  return {
    write: (name, bytes) => writeWhole(name, bytes).catch(storageFailed),
    read: (name) =>
      readFile(pathOf(name)).catch((error: unknown) =>
        errorCode(error) === 'ENOENT' ? undefined : storageFailed(error),
      ),
    remove: (name) => rm(pathOf(name), { force: true }).catch(storageFailed),
  };
}
