import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import { picture } from '../../../../testing/picture';

const server = serverForFile();
const upload = async () =>
  (await server.organizer.ok('POST /media', { file: { name: 'a.jpg', content: await picture() } })).url;
const onDisk = (url: string) => existsSync(join(server.mediaDir, basename(url)));

test("the chapter's news and an event's are apart, latest first, and a draft's are hidden", async () => {
  const [event, draft, ana] = [
    await server.createEvent(),
    await server.createEvent({ status: 'draft' }),
    await server.signIn(),
  ];
  const params = { id: event.id };
  await server.organizer.ok('POST /news', { body: { title: 'Elections', body: 'Vote.' } });
  await server.organizer.ok('POST /events/:id/news', { params, body: { title: ' First ', body: 'A' } });
  server.setTime('2027-02-02T09:00:00Z');
  await server.organizer.ok('POST /events/:id/news', { params, body: { title: 'Second', body: 'B' } });
  expect((await ana.ok('GET /news')).items).toMatchObject([{ title: 'Elections', eventId: null }]);
  expect((await ana.ok('GET /events/:id/news', { params })).items).toMatchObject([
    { title: 'Second' },
    { title: 'First' },
  ]);
  expect((await ana.call('GET /events/:id/news', { params: { id: draft.id } })).status).toBe(404);
  expect((await ana.call('POST /news', { body: { title: 'Mine', body: 'C' } })).status).toBe(403);
});

test('a replaced or deleted picture goes, unless something else shows it', async () => {
  const [first, cover] = [await upload(), await upload()];
  await server.createEvent({ coverUrl: cover });
  const { id } = await server.organizer.ok('POST /news', { body: { title: 'T', body: 'B', imageUrl: first } });
  const params = { id };
  await server.organizer.ok('PATCH /news/:id', { params, body: { title: 'New' } });
  expect((await fetch(server.url + first)).status).toBe(200);
  await server.organizer.ok('PATCH /news/:id', { params, body: { imageUrl: cover } });
  await expect.poll(() => onDisk(first)).toBe(false);
  await server.organizer.ok('DELETE /news/:id', { params });
  expect((await fetch(server.url + cover)).status).toBe(200);
  expect((await server.organizer.call('GET /news/:id', { params })).status).toBe(404);
  const lost = await server.organizer.call('POST /news', { body: { title: 'T', body: 'B', imageUrl: first } });
  expect(lost.body.fields).toEqual({ imageUrl: 'Upload a picture first.' });
});
