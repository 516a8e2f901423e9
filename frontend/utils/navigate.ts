import { type Href, router } from 'expo-router';

const TAB_PATH = /^\/(my-agenda|credential|connections|console)?(\?|$)/;

/** Opens any path of the app. A tab is returned to, so that the stack never holds the tabs twice. */
export function goTo(path: string): void {
  if (!TAB_PATH.test(path)) return router.push(path as Href);
  if (router.canDismiss()) router.dismissTo(path as Href);
  else router.navigate(path as Href);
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

/** A screen opened from a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
