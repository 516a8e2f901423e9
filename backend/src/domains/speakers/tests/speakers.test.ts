import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import { stage } from './stage';

const server = serverForFile();

test('a speaker claims their page by signing in, and edits their bio but not their name', async () => {
  const { scene, ana, asker, profile } = await stage(server, 'ana1@example.org');
  expect((await ana.register(scene)).type).toBe('speaker');
  expect((await ana.ok('PATCH /speakers/:id', { ...profile, body: { bio: ' Plans. ' } })).bio).toBe('Plans.');
  expect((await ana.call('PATCH /speakers/:id', { ...profile, body: { name: 'Other' } })).status).toBe(403);
  expect((await asker.call('PATCH /speakers/:id', { ...profile, body: { bio: 'Mine' } })).status).toBe(403);
  expect(await asker.ok('GET /speakers/:id', profile)).toMatchObject({
    email: null,
    userId: null,
    canEdit: false,
    sessions: [{ title: 'Keynote' }],
  });

  const twin = { params: scene.params, body: { name: 'A. Díaz', email: ana.email } };
  expect((await server.organizer.call('POST /events/:id/speakers', twin)).body.fields).toHaveProperty('email');
  await server.organizer.ok('PATCH /speakers/:id', { ...profile, body: { email: '' } });
  expect((await ana.call('PATCH /speakers/:id', { ...profile, body: { bio: 'Again' } })).status).toBe(403);
  await server.organizer.ok('DELETE /speakers/:id', profile);
  expect(await scene.sessions()).toMatchObject([{ speakers: [] }]);
});
