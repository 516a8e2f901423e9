import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';

const server = serverForFile();
const signIn = (idToken: string) => server.stranger.ok('POST /auth/google', { body: { idToken } });

test('only the first sign-in is flagged, in any letter case', async () => {
  const first = await signIn('Ana.Diaz@example.org');
  const second = await signIn('ana.diaz@EXAMPLE.org');
  expect([first.firstSignIn, second.firstSignIn]).toEqual([true, false]);
  expect(second.user).toMatchObject({
    id: first.user.id,
    role: 'attendee',
    networkingVisible: false,
    profileComplete: false,
    duties: [],
  });
});

test('eight first sign-ins at once make one person', async () => {
  const results = await Promise.all(Array.from({ length: 8 }, () => signIn('eager@example.org')));
  expect(new Set(results.map((result) => result.user.id)).size).toBe(1);
});

test('the profile is trimmed, its phone is E.164 and its links are http(s)', async () => {
  const ana = await server.signIn();
  const socials = [{ network: 'Website', url: 'example.org/ana' }];
  const saved = await ana.ok('PATCH /me', {
    body: { name: ' Ana Díaz ', phone: '+1 (202) 555-0123', company: ' ', socials },
  });
  expect(saved).toMatchObject({
    name: 'Ana Díaz',
    phone: '+12025550123',
    company: null,
    socials: [{ url: 'https://example.org/ana' }],
  });
  const refused = async (body: object) => (await ana.call('PATCH /me', { body })).body.fields;
  expect(await refused({ phone: '202 555 0123' })).toEqual({ phone: 'Start with the country code, such as +351.' });
  expect(await refused({ socials: [{ network: 'X', url: 'javascript:alert(1)' }] })).toHaveProperty(['socials.0.url']);
  expect(await refused({ socials: Array(6).fill(socials[0]) })).toEqual({ socials: 'Add at most 5 links.' });
  expect(await refused({ photoUrl: 'https://example.org/pixel.png' })).toHaveProperty('photoUrl');
});

test('nobody can make themselves an organizer', async () => {
  const ana = await server.signIn();
  expect((await ana.ok('PATCH /me', { body: { role: 'organizer' } as object })).role).toBe('attendee');
});

test('a token lasts 90 days from its last use', async () => {
  const ana = await server.signIn();
  server.setTime('2027-04-30T09:00:00Z');
  expect((await ana.call('GET /me')).status).toBe(200);
  server.setTime('2027-07-28T09:00:00Z');
  expect((await ana.call('GET /me')).status).toBe(200);
  server.setTime('2027-10-27T09:00:00Z');
  expect((await ana.call('GET /me')).status).toBe(401);
});

test('signing out ends the token and drops its socket', async () => {
  const ana = await server.signIn();
  const socket = await ana.connect();
  await ana.ok('POST /auth/sign-out');
  await expect.poll(() => socket.connected).toBe(false);
  expect((await ana.call('GET /me')).status).toBe(401);
  await expect(ana.connect()).rejects.toMatchObject({ data: { code: 'SIGNED_OUT' } });
});
