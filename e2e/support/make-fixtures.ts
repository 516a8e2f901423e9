// Writes fixtures/NAME: a small chapter as this checkout stores it on the server, in a backup and on a device.
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { chromium } from '@playwright/test';
import * as tar from 'tar';
import { diskStore } from '../../backend/src/adapters/disk-store';
import { backUp } from '../../backend/src/cli/backup';
import { mediaDirOf, openDatabase } from '../../backend/src/cli/storage';
import { WEB_BUILD_DIR } from '../../backend/src/core/package-paths';
import { allRows, type Facts, FILES, FIXTURES_DIR } from '../../backend/testing/format-fixtures';
import type { Attendee } from '../../backend/testing/networking';
import { buildScene, exampleFor, ROUTES, type Scene } from '../../backend/testing/scene';
import { TestServer } from '../../backend/testing/test-server';
import { launchOptions } from './chromium';
import { shown, signInAs } from './fixtures';

async function useDevice(url: string, { staff, event }: Scene, guest: Attendee): Promise<Facts['device']> {
  const browser = await chromium.launch(launchOptions());
  try {
    const page = await browser.newPage({ baseURL: url, serviceWorkers: 'block' });
    await page.goto('/credential');
    await signInAs(page, staff.email);
    await page.getByRole('img', { name: 'Credential QR code' }).waitFor();
    await page.goto(`/console/events/${event.id}/check-in`);
    await shown(page, 'Works offline.').waitFor();
    await page.context().setOffline(true);
    await page.getByRole('searchbox').fill(guest.registration.qrToken);
    await page.getByRole('searchbox').press('Enter');
    await shown(page, 'Seen while offline: 1').waitFor();
    const { origins } = await page.context().storageState();
    return { storage: origins.flatMap((origin) => origin.localStorage), shortCode: staff.registration.shortCode };
  } finally {
    await browser.close();
  }
}

async function readsOf(scene: Scene): Promise<Facts['reads']> {
  const reads: Facts['reads'] = [];
  for (const route of ROUTES.filter((name) => name.startsWith('GET '))) {
    const { as, needsGoogle, ...input } = await exampleFor(scene, route);
    if (needsGoogle) continue;
    await as.ok(route, input);
    reads.push({ route, token: as.token, input });
  }
  return reads;
}

async function makeChapter(dataDir: string): Promise<Facts> {
  const database = await openDatabase({ dataDir });
  const server = Object.assign(new TestServer(), { now: undefined });
  await server.start({ database, files: diskStore(mediaDirOf({ dataDir })) }, { webRoot: WEB_BUILD_DIR });
  try {
    const scene = await buildScene(server);
    const guest = await scene.newAttendee();
    return {
      eventId: scene.event.id,
      guest: { token: guest.token, qrToken: guest.registration.qrToken },
      document: { url: scene.documentUrl, text: await (await fetch(server.url + scene.documentUrl)).text() },
      device: await useDevice(server.url, scene, guest),
      reads: await readsOf(scene),
      rows: await database.transaction(allRows),
      madeAt: new Date().toISOString(),
    };
  } finally {
    await server.stop();
  }
}

const name = process.argv[2];
if (!name) throw new Error('Name the fixture, as in: npm run fixtures -- 1.1.0');
const folder = join(FIXTURES_DIR, name);
mkdirSync(FIXTURES_DIR, { recursive: true });
// Fails if it is there: a fixture stands for data that chapters already hold, and is never made again.
mkdirSync(folder);

const work = mkdtempSync(join(tmpdir(), 'event-companion-fixture-'));
try {
  const [dataDir, archive] = [join(work, 'data'), join(work, 'data.tar')];
  writeFileSync(join(folder, FILES.facts), JSON.stringify(await makeChapter(dataDir)));
  await tar.create({ file: archive, cwd: dataDir, portable: true }, ['database', 'media']);
  // The largest window finds the three copies of the catalogue in a PostgreSQL directory.
  const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 10 };
  writeFileSync(join(folder, FILES.dataDir), brotliCompressSync(readFileSync(archive), { params }));
  await backUp(join(folder, FILES.backup), { dataDir });
  console.log(`Wrote ${folder}.`);
} catch (error) {
  rmSync(folder, { recursive: true });
  throw error;
} finally {
  rmSync(work, { recursive: true });
}
