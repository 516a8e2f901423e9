import { z } from 'zod';
import { signInFailed, unavailable } from '../core/refusal';
import type { Dependencies, SignInProvider } from '../core/services';
import { type GoogleClient, googleUnreachable, googleVerifier } from './google-verifier';

/** The app waits 15 seconds, and fetching Google's keys may take five of them. */
const TIMEOUT_MS = 8000;

const tokenReply = z.object({ id_token: z.string().optional(), error: z.string().optional() });

function googleProvider({ clientId, clientSecret, endpoints }: GoogleClient): SignInProvider {
  return {
    pageUrl({ callbackUrl, state, nonce, challenge }) {
      const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: callbackUrl,
        response_type: 'code',
        scope: 'openid email profile',
        prompt: 'select_account',
        code_challenge: challenge,
        code_challenge_method: 'S256',
        state,
        nonce,
      });
      return `${endpoints.authorize}?${query}`;
    },

    async redeem({ callbackUrl, code, verifier }) {
      const body = new URLSearchParams({
        grant_type: 'authorization_code',
        client_id: clientId,
        client_secret: clientSecret,
        redirect_uri: callbackUrl,
        code_verifier: verifier,
        code,
      });
      const reply = await fetch(endpoints.token, { method: 'POST', body, signal: AbortSignal.timeout(TIMEOUT_MS) })
        .then(async (response) => {
          if (response.status >= 500 || response.status === 429) throw new Error(`Google answered ${response.status}.`);
          return tokenReply.parse(await response.json());
        })
        .catch(googleUnreachable);
      if (reply.id_token) return reply.id_token;
      if (reply.error !== 'invalid_client' && reply.error !== 'unauthorized_client') throw signInFailed();
      throw Object.assign(unavailable("Google sign-in is not set up correctly. Tell the chapter's organizers."), {
        cause: new Error('Google refused GOOGLE_CLIENT_ID or GOOGLE_CLIENT_SECRET.'),
      });
    },
  };
}

export function googleSignIn(client: GoogleClient): Pick<Dependencies, 'verifyIdentity' | 'signInProvider'> {
  return { verifyIdentity: googleVerifier(client), signInProvider: googleProvider(client) };
}
