import { RETURN_COOKIE } from '@event-companion/contract/shared/sign-in';
import { beginAttempt, type OnReturn, signInFailed } from './attempt';

function base64url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

const randomText = (): string => base64url(crypto.getRandomValues(new Uint8Array(32)));

/** The page is loaded afresh on its return from Google, so there is one return at most. */
export function watchReturns(onReturn: OnReturn): () => void {
  const cookie = document.cookie.split('; ').find((entry) => entry.startsWith(`${RETURN_COOKIE}=`));
  if (cookie) {
    document.cookie = `${RETURN_COOKIE}=; Path=/; Max-Age=0`;
    onReturn(cookie.slice(RETURN_COOKIE.length + 1));
  }
  return () => undefined;
}

/** Leaves for Google in this tab: a pop-up can be blocked, and opener policies cut it off from the app. */
export async function openGooglePage(): Promise<void> {
  if (!isSecureContext) throw signInFailed('Signing in needs a secure connection. Open the app with https://.');
  const verifier = randomText();
  const challenge = base64url(
    new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(verifier))),
  );
  location.assign(await beginAttempt({ state: randomText(), verifier }, challenge, location.href));
}
