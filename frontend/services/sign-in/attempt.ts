import { api, routeUrl } from '../api';
import { ApiError } from '../api-error';
import { readSaved, removeSaved, writeSaved } from '../saved-data';

const SAVED_ATTEMPT = 'sign-in-attempt';

interface Attempt {
  state: string;
  verifier: string;
}

/** The query that the server sends back after Google: `state`, and `code` or `error`. */
export type OnReturn = (query: string) => unknown;

export function signInFailed(message = 'Google sign-in could not be completed. Try again.'): ApiError {
  return new ApiError(401, { code: 'SIGN_IN_FAILED', message });
}

/**
 * Saves the attempt, since the app may be unloaded while Google's page is open, and gives the address that starts it.
 * Rejects when the server cannot be reached, which the browser would only show as an error page.
 */
export async function beginAttempt(attempt: Attempt, challenge: string, returnTo: string): Promise<string> {
  await api('GET /health', {});
  if (!(await writeSaved(SAVED_ATTEMPT, attempt, 'keep')))
    throw signInFailed('Signing in needs storage on this device. Allow it, or free some space.');
  const query = { redirect_uri: returnTo, state: attempt.state, code_challenge: challenge };
  return routeUrl('GET /auth/google/start', { query });
}

/** The Google ID token. Undefined if the person backed out, or this device started no sign-in. */
export async function finishAttempt(query: string): Promise<string | undefined> {
  const returned = new URLSearchParams(query);
  const attempt = await readSaved<Attempt>(SAVED_ATTEMPT);
  if (!attempt) return undefined;
  if (returned.get('state') !== attempt.state) throw signInFailed();
  await removeSaved(SAVED_ATTEMPT);
  if (returned.get('error') === 'cancelled') return undefined;
  const code = returned.get('code');
  if (!code) throw signInFailed();
  return (await api('POST /auth/google/token', { body: { code, verifier: attempt.verifier } })).idToken;
}
