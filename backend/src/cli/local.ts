import { mkdtempSync, rmSync } from 'node:fs';
import { networkInterfaces, tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { isSupportedCountry } from 'libphonenumber-js/max';
import { diskStore } from '../adapters/disk-store';
import { openInMemory } from '../adapters/embedded-database';
import { buildApp } from '../build-app';
import { WEB_BUILD_DIR } from '../core/package-paths';
import type { Settings } from '../core/services';
import { StartError } from '../core/start-error';
import { isOwnHost } from '../local/host-check';
import { LOCAL_ORGANIZER, standInIdentity } from '../local/stand-in-identity';
import { listenUntilStopped } from './listen';
import { mediaDirOf, openDatabase, signalsOf } from './storage';

export interface LocalOptions {
  port: number;
  dataDir?: string;
  memory?: boolean;
  /** Comes with `memory`, so the sample never meets real data. */
  sample?: boolean;
  databaseUrl?: string;
  lan?: boolean;
}

const DEFAULT_DATA_DIR = 'data/local';

function throwawayDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'event-companion-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

function lanAddress(): string {
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!outward) throw new StartError('--lan needs a network, and this machine is on none.');
  return outward.address;
}

export async function runLocal(options: LocalOptions): Promise<void> {
  const dataDir = options.memory ? throwawayDirectory() : resolve(options.dataDir ?? DEFAULT_DATA_DIR);
  if (options.lan && dataDir === resolve(DEFAULT_DATA_DIR)) {
    throw new StartError(
      'With --lan anyone on the network can sign in as an organizer. Add --memory, or --data-dir with a directory made for it.',
    );
  }
  const region = process.env.PHONE_REGION?.toUpperCase() ?? '';
  const settings: Settings = {
    mode: 'local',
    chapterName: process.env.CHAPTER_NAME || (options.sample ? 'Project Leaders Chapter' : 'Event Companion'),
    publicUrl: `http://${options.lan ? lanAddress() : 'localhost'}:${options.port}`,
    organizerEmails: [LOCAL_ORGANIZER],
    phoneRegion: isSupportedCountry(region) ? region : undefined,
  };
  const storage = { dataDir, databaseUrl: options.databaseUrl };
  const database = options.memory ? await openInMemory() : await openDatabase(storage, { mode: 'local' });
  const files = diskStore(mediaDirOf(storage));
  let sampleTime: Date | undefined;
  const app = await buildApp(
    { settings, database, files, verifyIdentity: standInIdentity, clock: () => sampleTime ?? new Date() },
    { webRoot: WEB_BUILD_DIR, acceptsHost: isOwnHost, logLevel: 'warn', shareSignals: signalsOf(storage) },
  );
  if (options.sample) {
    console.log('Making up a congress…');
    const { fillSample } = await import('../local/sample');
    const homeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    await fillSample({ app, homeZone, now: new Date(), setClock: (time) => (sampleTime = time) });
    sampleTime = undefined;
  }
  await listenUntilStopped(app, database, options.lan ? '0.0.0.0' : '127.0.0.1', options.port);
  console.log(`Event Companion is running at ${settings.publicUrl}`);
}
