import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { hasPostgres, serverForFile } from '../../../../testing';
import type { Person } from '../../../../testing/person';
import { TestServer } from '../../../../testing/test-server';
import { users } from '../tables';

const server = serverForFile();
const appoint = (by: Person, email: string) => by.call('POST /organizers', { body: { email } });
const remove = (by: Person, { id }: { id: string }) => by.call('DELETE /organizers/:id', { params: { id } });

test('someone appointed before their first sign-in arrives as an organizer, and is told once', async () => {
  const first = await appoint(server.organizer, ' Nora@Example.org ');
  expect(first).toMatchObject({ status: 201, body: { email: 'nora@example.org', hasSignedIn: false } });
  expect((await appoint(server.organizer, 'nora@example.org')).status).toBe(200);
  const nora = await server.signIn('Nora Vik', 'NORA@example.org');
  expect((await nora.ok('GET /notifications')).items).toMatchObject([{ title: 'You are now an organizer' }]);
  expect((await nora.ok('GET /organizers')).items).toMatchObject([
    { id: first.body.id, hasSignedIn: true, fromSettings: false },
    { id: server.organizer.id, fromSettings: true },
  ]);
});

test('a removed organizer loses the role and their socket at once; one named in the settings stays', async () => {
  const ana = await server.signIn();
  expect((await appoint(ana, ana.email)).status).toBe(403);
  await appoint(server.organizer, ana.email);
  expect((await remove(ana, server.organizer)).body.code).toBe('NAMED_IN_SETTINGS');
  const socket = await ana.connect();
  await remove(server.organizer, ana);
  await expect.poll(() => socket.connected).toBe(false);
  expect([(await ana.call('GET /organizers')).status, (await remove(server.organizer, ana)).status]).toEqual([
    403, 404,
  ]);
});

/** A chapter whose settings no longer name its one organizer. */
async function chapterOfOne() {
  const own = await new TestServer().start({}, {}, { organizerEmails: [] });
  onTestFinished(() => own.stop());
  await own.database.db.update(users).set({ role: 'organizer' }).where(eq(users.id, own.organizer.id));
  return own;
}

test('the last organizer who has signed in can neither be removed nor delete their account', async () => {
  const own = await chapterOfOne();
  await appoint(own.organizer, 'typo@example.org');
  expect((await remove(own.organizer, own.organizer)).body.code).toBe('LAST_ORGANIZER');
  expect((await own.organizer.call('DELETE /me')).body.code).toBe('LAST_ORGANIZER');
  await own.signIn('Successor', 'typo@example.org');
  expect((await own.organizer.call('DELETE /me')).status).toBe(200);
});

test.runIf(hasPostgres)('of organizers who all leave at once, one stays', async () => {
  const own = await chapterOfOne();
  const others = await Promise.all(Array.from({ length: 7 }, () => own.signIn()));
  await Promise.all(others.map(({ email }) => appoint(own.organizer, email)));
  await Promise.all(
    [own.organizer, ...others].map((person, index) => (index % 2 ? remove(person, person) : person.call('DELETE /me'))),
  );
  expect(await own.database.db.$count(users, eq(users.role, 'organizer'))).toBe(1);
});
