import { formatShortCode } from '@event-companion/contract/shared/codes';
import { createDatabase, hasPostgres } from '../../backend/testing/databases';
import { restore } from '../../backend/src/cli/backup';
import { openDatabase } from '../../backend/src/cli/storage';
import { WEB_BUILD_DIR } from '../../backend/src/core/package-paths';
import { formatFixtures } from '../../backend/testing/format-fixtures';
import { Person } from '../../backend/testing/person';
import { TestServer } from '../../backend/testing/test-server';
import { button, expect, shown, test as base } from '../support/fixtures';

for (const { name, backup, facts } of formatFixtures()) {
  const test = base.extend({
    server: async ({}, use) => {
      const server = Object.assign(new TestServer(), { now: new Date(facts.madeAt) });
      const storage = { dataDir: server.mediaDir, databaseUrl: hasPostgres ? await createDatabase() : undefined };
      await restore(backup, storage);
      await use(await server.start({ database: await openDatabase(storage) }, { webRoot: WEB_BUILD_DIR }));
      await server.stop();
    },
  });

  test(`a device that ${name} left shows its credential offline, and sends its door scans`, async ({
    server,
    open,
  }) => {
    const storageState = { cookies: [], origins: [{ origin: server.url, localStorage: facts.device.storage }] };
    // The app must not reach the server before it has read what was saved.
    const page = await open(undefined, '/api/v1/health', { storageState });
    await page.route('**/api/**', (route) => route.abort());
    await page.goto('/credential');
    await expect(page.getByRole('img', { name: 'Credential QR code' })).toBeVisible();
    await expect(shown(page, formatShortCode(facts.device.shortCode))).toBeVisible();
    await page.goto(`/console/events/${facts.eventId}/check-in`);
    await expect(shown(page, 'Seen while offline: 1')).toBeVisible();

    await page.unrouteAll();
    await page.reload();
    await button(page, 'Review').click();
    await button(page, /^Check in 1 /).click();
    await expect(shown(page, '1 checked in')).toBeVisible();
    const { items } = await new Person(server, facts.guest.token).ok('GET /me/registrations');
    expect(items).toMatchObject([{ status: 'checked_in' }]);
  });
}
