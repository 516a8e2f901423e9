import { WEB_BUILD_DIR } from '../../backend/src/core/package-paths';
import { LiveChapter } from '../../backend/testing/google-provider';
import { button, expect, readyForOffline, shown, test as base } from '../support/fixtures';

const test = base.extend<{ chapter: LiveChapter }>({
  chapter: async ({}, use) => {
    const chapter = await new LiveChapter().start({ webRoot: WEB_BUILD_DIR });
    await use(chapter);
    await chapter.stop();
  },
  server: ({ chapter }, use) => use(chapter.server),
});

test('Google sign-in survives backing out and a refusal, then lands on the link first opened', async ({
  chapter,
  open,
}) => {
  const { provider, server } = chapter;
  const link = '/profile?from=newsletter';
  const page = await open(undefined, link, { otherOrigin: provider.issuer.url, serviceWorkers: 'allow' });
  const google = button(page, 'Sign in with Google');
  await expect(google).toBeVisible();
  await expect(button(page, 'Organizer')).toBeHidden();

  provider.service.once('beforeAuthorizeRedirect', ({ url }: { url: URL }) => {
    url.searchParams.delete('code');
    url.searchParams.set('error', 'access_denied');
  });
  await Promise.all([page.waitForEvent('load'), google.click()]);
  await expect(google).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();

  chapter.account.email_verified = false;
  await google.click();
  await expect(page.getByRole('alert')).toContainText("Google has not verified this account's e-mail address.");

  chapter.account.email_verified = true;
  await google.click();
  await expect(page.getByRole('textbox', { name: /^(Full name|Name)/ })).toHaveValue('Ana Díaz');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(shown(page, 'ana@example.org')).toBeVisible();
  await expect(page).toHaveURL(server.url + link);
  expect(await page.context().cookies()).toEqual([]);

  // The service worker answers for every other page, and must let the relay's own addresses through.
  await readyForOffline(page);
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await google.click();
  await expect(shown(page, 'No events scheduled yet.')).toBeVisible();
});
