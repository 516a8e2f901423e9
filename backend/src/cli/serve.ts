import { accessSync, constants, mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { diskStore } from '../adapters/disk-store';
import { googleSignIn } from '../adapters/google-sign-in';
import { GOOGLE_ENDPOINTS } from '../adapters/google-verifier';
import { buildApp } from '../build-app';
import { errorCode } from '../core/database';
import { WEB_BUILD_DIR } from '../core/package-paths';
import { StartError } from '../core/start-error';
import { listenUntilStopped } from './listen';
import { environment, readServeSettings } from './settings';
import { mediaDirOf, openDatabase, signalsOf } from './storage';

function checkWritable(directory: string): void {
  try {
    mkdirSync(directory, { recursive: true, mode: 0o700 });
    accessSync(directory, constants.W_OK);
  } catch (error) {
    throw new StartError(`${directory} cannot be written to (${errorCode(error)}). Check DATA_DIR.`);
  }
}

export async function runServe(flags: { port?: number; dataDir?: string }): Promise<void> {
  const given = readServeSettings(environment());
  const storage = { dataDir: resolve(flags.dataDir ?? given.DATA_DIR), databaseUrl: given.DATABASE_URL };
  checkWritable(mediaDirOf(storage));
  const database = await openDatabase(storage, { mode: 'live' });
  const app = await buildApp(
    {
      settings: {
        mode: 'live',
        chapterName: given.CHAPTER_NAME,
        publicUrl: given.PUBLIC_URL,
        organizerEmails: given.ORGANIZER_EMAILS,
        phoneRegion: given.PHONE_REGION,
      },
      database,
      files: diskStore(mediaDirOf(storage)),
      clock: () => new Date(),
      ...googleSignIn({
        clientId: given.GOOGLE_CLIENT_ID,
        clientSecret: given.GOOGLE_CLIENT_SECRET,
        endpoints: GOOGLE_ENDPOINTS,
      }),
    },
    { webRoot: WEB_BUILD_DIR, logLevel: given.LOG_LEVEL, shareSignals: signalsOf(storage) },
  );
  await listenUntilStopped(app, database, given.HOST, flags.port ?? given.PORT);
  const engine = storage.databaseUrl ? 'postgresql' : 'embedded';
  app.log.info({ publicUrl: given.PUBLIC_URL, dataDir: storage.dataDir, engine }, 'Event Companion is running');
}
