import { createHash, randomBytes } from 'node:crypto';
import { PHONE_RETURN_URL } from '@event-companion/contract/shared/sign-in';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { freePort } from '../../../../testing/free-port';
import { CLIENT, FIRST_ORGANIZER, followToApp, LiveChapter } from '../../../../testing/google-provider';
import { Person } from '../../../../testing/person';
import { googleVerifier } from '../../../adapters/google-verifier';

const chapter = new LiveChapter();
const { server, provider } = chapter;
beforeAll(() => chapter.start({ logLevel: 'silent' }).then(() => undefined));
beforeEach(() => chapter.signInAs('ana@example.org', 'Ana Díaz'));
afterAll(() => chapter.stop());

function start(returnTo = PHONE_RETURN_URL, verifier = '') {
  const challenge = createHash('sha256').update(verifier).digest('base64url');
  const query = { redirect_uri: returnTo, state: 'app-state', code_challenge: challenge };
  return server.stranger.call('GET /auth/google/start', { query });
}

async function visitGoogle() {
  const verifier = randomBytes(32).toString('base64url');
  const back = await followToApp((await start(PHONE_RETURN_URL, verifier)).headers.get('location')!);
  expect(back.searchParams.get('state')).toBe('app-state');
  return { code: back.searchParams.get('code')!, verifier };
}

const redeem = (body: { code: string; verifier: string }) => server.stranger.call('POST /auth/google/token', { body });
const signIn = (idToken: string) => server.stranger.call('POST /auth/google', { body: { idToken } });
const newIdToken = async () => (await redeem(await visitGoogle())).body.idToken;
const failed = { status: 401, body: { code: 'SIGN_IN_FAILED' } };

test('the code and the ID token each work once, and the code only with its verifier', async () => {
  const returned = await visitGoogle();
  expect(await redeem({ ...returned, verifier: 'of-another-app' })).toMatchObject(failed);
  const { idToken } = (await redeem(returned)).body;
  expect(await redeem(returned)).toMatchObject(failed);

  const answers = await Promise.all([signIn(idToken), signIn(idToken), signIn(idToken)]);
  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 401, 401]);
  expect(answers.find((answer) => answer.status === 200)?.body).toMatchObject({
    firstSignIn: true,
    user: { name: 'Ana Díaz', email: 'ana@example.org', role: 'attendee', chapter: { signIn: 'google' } },
  });
  expect((await signIn(await newIdToken())).body.firstSignIn).toBe(false);
});

test('someone who signed in before the settings named them still becomes the first organizer', async () => {
  chapter.account = { ...chapter.account, sub: 'olivia', email: 'early@example.org' };
  expect((await signIn(await newIdToken())).body.user.role).toBe('attendee');
  chapter.account.email = FIRST_ORGANIZER.toUpperCase();
  expect((await signIn(await newIdToken())).body.user.role).toBe('organizer');
});

async function arrive(sub: string, email: string) {
  chapter.account = { ...chapter.account, sub, email };
  const { token, user } = (await signIn(await newIdToken())).body;
  return new Person(server, token, user);
}

test('someone whose address changes keeps their account, and gains what waited under the new one', async () => {
  const [organizer, nora] = [await arrive('olivia', FIRST_ORGANIZER), await arrive('nora', 'nora@old.example')];
  const event = await Object.assign(server, { organizer }).createEvent();
  const body = { eventId: event.id, company: 'Nordvek', contactName: 'Nora', email: 'nora@new.example', message: 'Hi' };
  const params = { id: (await nora.ok('POST /enquiries', { body })).id };
  await organizer.ok('POST /enquiries/:id/sponsor', { params, body: { tier: 'gold' } });

  const moved = await arrive('nora', 'nora@new.example');
  expect(await moved.ok('GET /me')).toMatchObject({ id: nora.id, duties: [{ subjectName: 'Nordvek' }] });
  expect(await organizer.ok('GET /enquiries/:id', { params })).toMatchObject(body);
});

test('someone who is given an earlier address gets nothing of its last holder', async () => {
  const [first, second] = [await arrive('first', 'desk@example.org'), await arrive('second', 'desk@example.org')];
  expect(second.id).not.toBe(first.id);
  expect((await first.ok('GET /me')).id).toBe(first.id);
});

test('an attempt left for more than 20 minutes is refused', async () => {
  const returned = await visitGoogle();
  server.now = new Date(server.now!.getTime() + 21 * 60_000);
  expect((await redeem(returned)).body.message).toBe('Signing in took too long. Try again.');
});

test('sign-in returns only to this server and the phone app', async () => {
  expect((await start(`${server.url}/events?x=1`)).status).toBe(302);
  const others = ['https://example.org/', `${server.url}@example.org/`, `${server.url}/x/../api/v1/me`, '/events'];
  for (const address of [...others, `${PHONE_RETURN_URL}.example.org`, 'otherapp://sign-in'])
    expect((await start(address)).status, address).toBe(422);
  const query = { state: 'made-up', code: 'x' };
  const { headers } = await server.stranger.call('GET /auth/google/callback', { query });
  expect(headers.get('location')).toBe(`${server.url}/`);
  expect(headers.get('set-cookie')).toContain('error=failed');
});

test('an ID token with any one thing wrong is refused, and so are the stand-in tokens', async () => {
  const good = await newIdToken();
  const claims = decodeJwt(good);
  const signedWith = (changes: object) =>
    provider.issuer.buildToken({ scopesOrTransform: (_header, payload) => Object.assign(payload, claims, changes) });
  const { privateKey } = await generateKeyPair('RS256');
  const wrong = {
    audience: await signedWith({ aud: 'another-app' }),
    party: await signedWith({ azp: 'another-app' }),
    issuer: await signedWith({ iss: 'https://example.org' }),
    expired: await signedWith({ exp: claims.iat! - 600 }),
    endless: await signedWith({ exp: undefined }),
    unverified: await signedWith({ email_verified: false }),
    noNonce: await signedWith({ nonce: undefined }),
    foreignNonce: await signedWith({ nonce: 'made.up' }),
    signature: await new SignJWT(claims)
      .setProtectedHeader({ ...decodeProtectedHeader(good), alg: 'RS256' })
      .sign(privateKey),
    unsigned: new UnsecuredJWT(claims).encode(),
    standIn: 'organizer@example.org',
    anyText: 'token',
  };
  for (const [fault, token] of Object.entries(wrong)) expect(await signIn(token), fault).toMatchObject(failed);
  expect((await signIn(await signedWith({}))).status).toBe(200);
});

test("Google's keys or token service being out of reach is a 503", async () => {
  const keys = `http://127.0.0.1:${await freePort()}/jwks`;
  const verify = googleVerifier({
    ...CLIENT,
    endpoints: { issuers: [provider.issuer.url!], authorize: '', token: '', keys },
  });
  await expect(verify(await newIdToken())).rejects.toMatchObject({ status: 503 });

  const returned = await visitGoogle();
  await provider.stop();
  expect(await redeem(returned)).toMatchObject({ status: 503, body: { code: 'UNAVAILABLE' } });
});
