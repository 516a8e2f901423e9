import { type Browser, type BrowserContextOptions, expect, type Page, test as base } from '@playwright/test';
import { WEB_BUILD_DIR } from '../../backend/src/core/package-paths';
import type { Person } from '../../backend/testing/person';
import { TestServer } from '../../backend/testing/test-server';

export const PHONE = { width: 390, height: 844 };
export const LAPTOP = { width: 1280, height: 800 };

export interface OpenOptions extends BrowserContextOptions {
  /** Another browser than the shared one, such as one started with a camera. */
  browser?: Browser;
  /** One more origin that the page may visit, such as a sign-in provider. */
  otherOrigin?: string;
}

/** Opens the app on a device of its own, signed in through the stand-in unless `person` is left out. */
export type Open = (person?: Person, path?: string, options?: OpenOptions) => Promise<Page>;

export async function signInAs(page: Page, email: string): Promise<void> {
  await page.getByLabel('Or any e-mail address').fill(email);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByLabel('Or any e-mail address')).toBeHidden();
}

/** Waits until the whole app is on the device, so that it can be loaded afresh offline. */
export async function readyForOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, undefined, { timeout: 60_000 });
}

/** Whether the browser would ask before it closed or reloaded the page. */
export const asksBeforeClosing = (page: Page): Promise<boolean> =>
  page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));

/** Text that is on screen. Screens further back in the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/**
 * Each test has the real server and an empty database. Pages start at the server's `now`, and their clocks run on.
 * A test fails if a page throws, breaks the content security policy, or asks anything of a host but our server.
 */
export const test = base.extend<{ server: TestServer; open: Open }>({
  server: async ({}, use) => {
    const server = await new TestServer().start({}, { webRoot: WEB_BUILD_DIR });
    await use(server);
    await server.stop();
  },
  open: async ({ browser: shared, server }, use) => {
    const pages: Page[] = [];
    const faults: string[] = [];
    await use(async (person, path = '/', { browser = shared, otherOrigin = server.url, ...options } = {}) => {
      // Installing the service worker fetches the whole app, so only tests that ask for it pay for that.
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: PHONE,
        timezoneId: 'Europe/Madrid',
        serviceWorkers: 'block',
        ...options,
      });
      context.on(
        'request',
        (request) =>
          /^http/.test(request.url()) &&
          ![server.url, otherOrigin].some((origin) => request.url().startsWith(origin)) &&
          faults.push(`Asked for ${request.url()}`),
      );
      if (server.now) await context.clock.install({ time: server.now });
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.message));
      page.on('console', (line) => /Content Security Policy/.test(line.text()) && faults.push(line.text()));
      pages.push(page);
      await page.goto(path);
      if (person) await signInAs(page, person.email);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(faults).toEqual([]);
  },
});

export { expect };
