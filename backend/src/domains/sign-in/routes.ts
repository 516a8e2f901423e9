import { createHash } from 'node:crypto';
import { API_PREFIX } from '@event-companion/contract/shared/paths';
import { PHONE_RETURN_URL, RETURN_COOKIE } from '@event-companion/contract/shared/sign-in';
import { type Domain, handle, type Request, type Result } from '../../core/domain';
import { invalid, notFound, signInFailed } from '../../core/refusal';
import type { RedirectReply } from '../../core/replies';
import type { Services, SignInProvider } from '../../core/services';
import { forgetOldNonces, newNonce, spendNonce } from './public';
import { seal, unseal } from './sealed';

/** Enough to find a password and a second factor. */
const ATTEMPT_MS = 20 * 60_000;

const challengeOf = (verifier: string): string => createHash('sha256').update(verifier).digest('base64url');
const callbackUrl = ({ settings }: Services): string => `${settings.publicUrl}${API_PREFIX}/auth/google/callback`;

/** The server's own PKCE verifier towards Google. */
const verifierFor = ({ signer }: Services, nonce: string): string =>
  ['first', 'second'].map((half) => signer.mac(`sign-in-verifier-${half}`, nonce).toString('hex')).join('');

function providerOf({ signInProvider }: Services): SignInProvider {
  if (!signInProvider) throw notFound('This server uses the stand-in sign-in, not Google.');
  return signInProvider;
}

function allowedReturn(address: string, publicUrl: string): string {
  if (address === PHONE_RETURN_URL) return address;
  const url = URL.parse(address);
  if (url?.href.startsWith(`${publicUrl}/`) && !url.pathname.startsWith('/api/')) return url.href;
  throw invalid({ redirect_uri: `Sign-in works at ${publicUrl} and in the chapter's phone app only.` });
}

function backToApp(returnTo: string, outcome: Record<string, string>): RedirectReply {
  const query = new URLSearchParams(outcome);
  if (returnTo === PHONE_RETURN_URL) return { location: `${returnTo}?${query}` };
  const secure = returnTo.startsWith('https:') ? '; Secure' : '';
  return { location: returnTo, cookie: `${RETURN_COOKIE}=${query}; Path=/; Max-Age=300; SameSite=Lax${secure}` };
}

async function start({ query, now, services }: Request<'GET /auth/google/start'>): Promise<RedirectReply> {
  const provider = providerOf(services);
  const returnTo = allowedReturn(query.redirect_uri, services.settings.publicUrl);
  const nonce = newNonce(services.signer);
  const attempt = { challenge: query.code_challenge, nonce, expiresAt: now.getTime() + ATTEMPT_MS };
  const state = await seal(services.signer, 'state', { attempt, returnTo, appState: query.state });
  const challenge = challengeOf(verifierFor(services, nonce));
  return { location: provider.pageUrl({ callbackUrl: callbackUrl(services), state, nonce, challenge }) };
}

async function callback({ query, services }: Request<'GET /auth/google/callback'>): Promise<RedirectReply> {
  providerOf(services);
  const started = await unseal(services.signer, 'state', query.state ?? '');
  if (!started) return backToApp(`${services.settings.publicUrl}/`, { error: 'failed' });
  const { attempt, returnTo, appState: state } = started;
  if (!query.code)
    return backToApp(returnTo, { state, error: query.error === 'access_denied' ? 'cancelled' : 'failed' });
  return backToApp(returnTo, { state, code: await seal(services.signer, 'code', { attempt, googleCode: query.code }) });
}

async function redeem(request: Request<'POST /auth/google/token'>): Promise<Result<'POST /auth/google/token'>> {
  const { body, now, services } = request;
  const provider = providerOf(services);
  const returned = await unseal(services.signer, 'code', body.code);
  if (returned?.attempt.challenge !== challengeOf(body.verifier)) throw signInFailed();
  const { nonce, expiresAt } = returned.attempt;
  if (now.getTime() > expiresAt) throw signInFailed('Signing in took too long. Try again.');
  const idToken = await provider.redeem({
    callbackUrl: callbackUrl(services),
    code: returned.googleCode,
    verifier: verifierFor(services, nonce),
  });
  if ((await services.verifyIdentity(idToken)).nonce !== nonce) throw signInFailed();
  await spendNonce(request, 'code', nonce);
  await forgetOldNonces(request);
  return { idToken };
}

export const signInDomain: Domain = {
  handlers: [
    handle('GET /auth/google/start', start),
    handle('GET /auth/google/callback', callback),
    handle('POST /auth/google/token', redeem, { inTransaction: false }),
  ],
};
