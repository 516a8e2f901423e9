import { type MutableResponse, type MutableToken, OAuth2Server } from 'oauth2-mock-server';
import { googleSignIn } from '../src/adapters/google-sign-in';
import type { AppOptions } from '../src/build-app';
import { TestServer } from './test-server';

export const CLIENT = { clientId: 'chapter.apps.example', clientSecret: 'client-secret' };
export const FIRST_ORGANIZER = 'olivia@example.org';

/** An OpenID provider on loopback in Google's place, and a live server that signs people in through it. */
export class LiveChapter {
  readonly provider = new OAuth2Server();
  readonly server: TestServer;
  /** Whose account the provider's page signs in. */
  account: Record<string, unknown> = {};

  constructor(port?: number) {
    this.server = Object.assign(new TestServer(), { port });
  }

  async start(options: AppOptions = {}): Promise<this> {
    const { provider } = this;
    this.signInAs('ana@example.org', 'Ana Díaz');
    await provider.issuer.keys.generate('RS256');
    await provider.start(0, '127.0.0.1');
    const url = (provider.issuer.url = `http://127.0.0.1:${provider.address().port}`);
    provider.service.on('beforeTokenSigning', (token: MutableToken) => Object.assign(token.payload, this.account));
    // Google insists on both. The mock would do without.
    provider.service.on('beforeResponse', (response: MutableResponse, { body }: { body: Record<string, string> }) => {
      if (body.client_secret === CLIENT.clientSecret && body.code_verifier) return;
      Object.assign(response, { statusCode: 401, body: { error: 'invalid_client' } });
    });
    const endpoints = { issuers: [url], authorize: `${url}/authorize`, token: `${url}/token`, keys: `${url}/jwks` };
    await this.server.start(googleSignIn({ ...CLIENT, endpoints }), options, {
      mode: 'live',
      organizerEmails: [FIRST_ORGANIZER],
    });
    return this;
  }

  signInAs(email: string, name: string): void {
    this.account = { sub: `google-${email}`, email, email_verified: true, name };
  }

  async stop(): Promise<void> {
    await this.server.stop();
    if (this.provider.listening) await this.provider.stop();
  }
}

/** Follows a sign-in's redirects as a browser would, up to the address that leads back into the phone app. */
export async function followToApp(url: string): Promise<URL> {
  if (!url.startsWith('http')) return new URL(url);
  const response = await fetch(url, { redirect: 'manual' });
  const body = await response.text();
  const next = response.headers.get('location');
  if (!next) throw new Error(`Sign-in stopped with ${response.status}: ${body}`);
  return followToApp(next);
}
