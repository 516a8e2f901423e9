import type { Page } from '@playwright/test';

/** Goes to another screen of the running app, without loading the page again. */
export function followLink(page: Page, path: string): Promise<void> {
  return page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
