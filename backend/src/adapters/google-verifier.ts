import { createRemoteJWKSet, errors, type JWTVerifyGetKey, jwtVerify } from 'jose';
import { Refusal, signInFailed, unavailable } from '../core/refusal';
import type { VerifyIdentity } from '../core/services';

export interface GoogleClient {
  clientId: string;
  clientSecret: string;
  /** Tests put a provider on loopback here. No setting changes it. */
  endpoints: { issuers: string[]; authorize: string; token: string; keys: string };
}

export const GOOGLE_ENDPOINTS: GoogleClient['endpoints'] = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  authorize: 'https://accounts.google.com/o/oauth2/v2/auth',
  token: 'https://oauth2.googleapis.com/token',
  keys: 'https://www.googleapis.com/oauth2/v3/certs',
};

export function googleUnreachable(cause: unknown): never {
  throw Object.assign(unavailable('The server cannot reach Google right now. Try again in a moment.'), { cause });
}

/** Checks a Google ID token's signature, issuer, audience, expiry and verified address. */
export function googleVerifier({ clientId, endpoints }: GoogleClient): VerifyIdentity {
  const remoteKeys = createRemoteJWKSet(new URL(endpoints.keys));
  const keyFor: JWTVerifyGetKey = (header, token) =>
    remoteKeys(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      return googleUnreachable(error);
    });

  return async (idToken) => {
    const { payload } = await jwtVerify(idToken, keyFor, {
      algorithms: ['RS256'],
      issuer: endpoints.issuers,
      audience: clientId,
      requiredClaims: ['exp'],
      maxTokenAge: '1h',
      clockTolerance: '2m',
    }).catch((error: unknown) => {
      throw error instanceof Refusal ? error : signInFailed();
    });
    const { sub, azp = clientId, email, email_verified: verified, name, nonce } = payload;
    if (!sub || azp !== clientId) throw signInFailed();
    if (typeof email !== 'string' || verified !== true)
      throw signInFailed("Google has not verified this account's e-mail address. Verify it, or use another account.");
    return {
      provider: 'google',
      subject: sub,
      email: email.toLowerCase(),
      name: typeof name === 'string' ? name.trim() : '',
      nonce: typeof nonce === 'string' ? nonce : undefined,
    };
  };
}
