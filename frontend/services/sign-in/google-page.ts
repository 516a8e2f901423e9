import { PHONE_RETURN_URL } from '@event-companion/contract/shared/sign-in';
import { Linking } from 'react-native';
import { beginAttempt, type OnReturn, signInFailed } from './attempt';

/** Android reports one return both as the browser's result and as a link, and keeps the link that started the app. */
const delivered = new Set<string>();
let listener: OnReturn | undefined;

function deliver(url: string | null): void {
  if (!listener || !url?.startsWith(PHONE_RETURN_URL) || delivered.has(url)) return;
  delivered.add(url);
  listener(/\?([^#]*)/.exec(url)?.[1] ?? '');
}

/**
 * Hears each return from Google. On Android it can come after the browser was reported closed, when the person switched
 * apps for a second factor, or as the link that starts the app anew.
 */
export function watchReturns(onReturn: OnReturn): () => void {
  listener = onReturn;
  const subscription = Linking.addEventListener('url', ({ url }) => deliver(url));
  void Linking.getInitialURL().then(deliver);
  return () => {
    listener = undefined;
    subscription.remove();
  };
}

/** Opens Google's page in the system's sign-in browser, and resolves when that closes. */
export async function openGooglePage(): Promise<void> {
  const { AuthRequest } = await import('expo-auth-session');
  // The Google client is the server's. The app only proves, by PKCE, that it started the attempt it finishes.
  const request = new AuthRequest({ clientId: 'event-companion', redirectUri: PHONE_RETURN_URL });
  const { codeChallenge = '' } = await request.getAuthRequestConfigAsync();
  const attempt = { state: request.state, verifier: request.codeVerifier ?? '' };
  const url = await beginAttempt(attempt, codeChallenge, PHONE_RETURN_URL);
  const result = await request.promptAsync({ authorizationEndpoint: url }, { url }).catch(() => {
    throw signInFailed('The browser could not be opened. Check that this phone has one, and try again.');
  });
  if ('url' in result) deliver(result.url);
}
