import { PHONE_RETURN_URL } from '@event-companion/contract/shared/sign-in';

/** The return from Google is no screen. The navigator stays where it is, or starts at Events. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.startsWith(PHONE_RETURN_URL)) return path;
  return initial ? '/' : null;
}
