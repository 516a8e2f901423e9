import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';

const server = serverForFile();

test('a link must be a web address, and a file an upload', async () => {
  const { id } = await server.createEvent();
  const add = (kind: 'file' | 'link', url: string) =>
    server.organizer.call('POST /events/:id/resources', { params: { id }, body: { title: 'Map', kind, url } });
  expect((await add('link', 'example.org/map')).body).toMatchObject({
    url: 'https://example.org/map',
    sizeBytes: null,
  });
  expect((await add('link', 'javascript:alert(1)')).body.fields?.url).toMatch(/web address/);
  expect((await add('file', 'https://example.org/map.pdf')).body.fields).toEqual({ url: 'Upload the file first.' });
});

test('a file keeps its name and size, and goes with the last resource that uses it', async () => {
  const { organizer } = server;
  const [{ id }, ana] = [await server.createEvent(), await server.signIn()];
  const { url } = await organizer.ok('POST /media', {
    query: { kind: 'document' },
    file: { name: 'Notes.txt', content: 'hello' },
  });
  const add = () =>
    organizer.ok('POST /events/:id/resources', { params: { id }, body: { title: 'Notes', kind: 'file', url } });
  const [first, second] = [await add(), await add()];
  expect((await ana.ok('GET /events/:id/resources', { params: { id } })).items[0]).toMatchObject({
    fileName: 'Notes.txt',
    sizeBytes: 5,
  });
  expect((await ana.call('DELETE /resources/:id', { params: { id: first.id } })).status).toBe(403);
  await organizer.ok('DELETE /resources/:id', { params: { id: first.id } });
  expect(await (await fetch(server.url + url)).text()).toBe('hello');
  await organizer.ok('PATCH /resources/:id', { params: { id: second.id }, body: { kind: 'link', url: 'example.org' } });
  expect((await fetch(server.url + url)).status).toBe(404);
});
