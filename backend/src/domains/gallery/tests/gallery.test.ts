import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import { picture } from '../../../../testing/picture';

const server = serverForFile();

test('a retried photo is added once, and deleting it removes its file', async () => {
  const { organizer } = server;
  const [params, ana] = [{ id: (await server.createEvent()).id }, await server.signIn()];
  const { url } = await organizer.ok('POST /media', { file: { name: 'a.jpg', content: await picture(60, 40) } });
  const add = (person = organizer) => person.call('POST /events/:id/photos', { params, body: { url } });
  expect([(await add(ana)).status, (await add()).status, (await add()).status]).toEqual([403, 201, 200]);
  const { items } = await ana.ok('GET /events/:id/photos', { params });
  expect(items).toMatchObject([{ url, width: 60, height: 40 }]);
  await organizer.ok('DELETE /photos/:id', { params: { id: items[0]!.id } });
  expect((await fetch(server.url + url)).status).toBe(404);
});

test('a document is not a photo', async () => {
  const { id } = await server.createEvent();
  const { url } = await server.organizer.ok('POST /media', {
    query: { kind: 'document' },
    file: { name: 'a.txt', content: 'hello' },
  });
  expect(
    (await server.organizer.call('POST /events/:id/photos', { params: { id }, body: { url } })).body.fields,
  ).toEqual({ url: 'Upload a picture first.' });
});
