import { type Href, router } from 'expo-router';
import { addressPath } from '@/services/browser';

const TAB_PATH = /^\/(my-agenda|credential|connections|console)?(\?|$)/;

/** In a browser, the screen that the page was loaded on, until a tab is opened. */
let entry = addressPath();

function showTab(path: string): void {
  if (router.canDismiss()) router.dismissTo(path as Href);
  else router.navigate(path as Href);
}

/** Opens any path of the app. A tab is returned to, so that the stack never holds the tabs twice. */
export function goTo(path: string): void {
  if (!TAB_PATH.test(path)) return router.push(path as Href);
  entry = undefined;
  const inBrowser = addressPath() !== undefined;
  if (!inBrowser || path === '/' || !router.canDismiss()) return showTab(path);
  // In one step the tab would take the place of Events in the browser's history, and Back would leave the app.
  router.dismissAll();
  setTimeout(() => showTab(path));
}

/** Opens a path in place of the current screen, as after a form is saved. */
export function replaceWith(path: string): void {
  if (TAB_PATH.test(path)) goTo(path);
  else router.replace(path as Href);
}

/** Goes back to a screen that is still open, as it was left. Any other opens in place of the current one. */
export function returnTo(path: string): void {
  if (TAB_PATH.test(path)) goTo(path);
  else router.dismissTo(path as Href);
}

/** The console's screen that leads to this one. */
function screenAbove(path: string): string {
  return /^(\/console\/events\/.+)\/[^/]+$/.exec(path)?.[1] ?? '/console';
}

/** A screen opened from a link, or reloaded, has at most the tabs behind it. In the console, Back then leads up. */
export function goBack(): void {
  if (entry?.startsWith('/console/') && entry === addressPath()) returnTo((entry = screenAbove(entry)));
  else if (router.canGoBack()) router.back();
  else router.replace('/');
}
