import { PHONE_RETURN_URL } from '@event-companion/contract/shared/sign-in';
import { useAccount } from '@/stores/account';

const isInside = (): boolean => useAccount.getState().user?.profileComplete === true;

/** Resolves once the person is past sign-in and profile setup, and the navigator has had its turn to mount. */
function onceInside(): Promise<void> {
  return new Promise((resolve) => {
    const stop = useAccount.subscribe(() => {
      if (!isInside()) return;
      stop();
      setTimeout(resolve);
    });
  });
}

/** Expo Router passes every link from the system through here. The one that starts the app waits for sign-in by itself. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null | Promise<string> {
  // The return from Google is no screen. The navigator stays where it is, or starts at Events.
  if (path.startsWith(PHONE_RETURN_URL)) return initial ? '/' : null;
  return initial || isInside() ? path : onceInside().then(() => path);
}
