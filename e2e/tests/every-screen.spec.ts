import type { Page } from '@playwright/test';
import axeCore from 'axe-core';
import { appScreens, screenIdsOfSample, VIEWERS } from '../../backend/testing/screens';
import { expect, LAPTOP, signInAs, test } from '../support/fixtures';
import { followLink } from '../support/follow-link';

const SCREENS = appScreens('../frontend/app');
const NARROWEST = { width: 320, height: 640 };
const DEAD_END = /Something went wrong|Not found|Not available|could not be loaded/;
const RAW_VALUE = /[0-9a-f]{8}-[0-9a-f]{4}-|\d{4}-\d\d-\d\dT|\bundefined\b|\bNaN\b|\[object /;

/** In the page, where it is loaded once. */
declare const axe: typeof axeCore;

async function seriousFaults(page: Page): Promise<string[]> {
  const { violations } = await page.evaluate(() => axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '')}`);
}

/** Text and controls that stick out at the side, other than in something that scrolls sideways. */
function cutOff(page: Page): Promise<string[]> {
  return page.locator('[dir=auto], button, input').evaluateAll((elements) => {
    const scrolls = (element: Element | null): boolean =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
    return elements
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1 && !scrolls(element))
      .map((element) => element.textContent ?? '');
  });
}

async function check(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const text = await page.locator('body').innerText();
  expect.soft(text, name).not.toMatch(DEAD_END);
  expect.soft(text, name).not.toMatch(RAW_VALUE);
  expect.soft(await cutOff(page), `${name} is cut off`).toEqual([]);
  expect.soft(await seriousFaults(page), `${name} by axe`).toEqual([]);
}

test.describe.configure({ mode: 'parallel' });

for (const viewport of [NARROWEST, LAPTOP])
  test(`every screen opens, fits and passes axe at ${viewport.width} wide`, async ({ server, open }) => {
    test.setTimeout(600_000);
    const ids = screenIdsOfSample(await server.fillSample());
    for (const viewer of VIEWERS) {
      const page = await open(undefined, '/nowhere', { viewport });
      await expect(page.getByLabel('Or any e-mail address')).toBeVisible();
      await page.evaluate(axeCore.source);
      if (viewer === 'attendee') await check(page, 'Sign-in');
      await signInAs(page, `${viewer}@example.org`);
      for (const { route, path } of SCREENS.filter((screen) => screen.viewer === viewer)) {
        await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
        await followLink(page, path(ids));
        await expect(page.getByRole('heading', { name: 'Not found' })).toBeHidden();
        await check(page, route);
        await followLink(page, '/nowhere');
      }
    }
  });
