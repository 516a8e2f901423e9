import { MAX_UPLOAD_BYTES } from '@event-companion/contract/shared/media';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import { picture } from '../../../../testing/picture';

const server = serverForFile();
const upload = (name: string, content: Uint8Array | string, kind?: 'logo' | 'document') =>
  server.organizer.call('POST /media', { file: { name, content }, query: kind && { kind } });
const download = (url: string) => fetch(server.url + url);

test('a photo is turned upright, resized and stripped of its location', async () => {
  const photo = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { status, body } = await upload('misnamed.txt', photo);
  expect([status, body.width, body.height]).toEqual([201, 1536, 2048]);
  expect((await sharp(await (await download(body.url)).arrayBuffer()).metadata()).exif).toBeUndefined();
  expect((await sharp(await (await download(`${body.url}?w=300`)).arrayBuffer()).metadata()).width).toBe(320);
});

test('an SVG logo becomes pixels, cut to its ink', async () => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="100" height="100"><rect y="45" width="100" height="10" fill="navy"/></svg>';
  const { body } = await upload('logo.svg', svg, 'logo');
  expect([body.width, body.height]).toEqual([1000, 100]);
  expect((await download(body.url)).headers.get('content-type')).toBe('image/webp');
});

test('a page uploaded as a document is only ever a download', async () => {
  const { body } = await upload('notes.html', '<h1>Notes</h1>', 'document');
  const { headers } = await download(body.url);
  expect(headers.get('content-type')).toBe('application/octet-stream');
  expect(headers.get('content-disposition')).toMatch(/^attachment; filename="?notes\.html/);
});

test('what is not a picture, or is too large, is refused clearly', async () => {
  expect((await upload('photo.jpg', 'plain words')).body.message).toMatch(/not a picture/);
  expect((await upload('big.bin', Buffer.alloc(MAX_UPLOAD_BYTES + 1), 'document')).body).toEqual({
    code: 'TOO_LARGE',
    message: 'The file is larger than 25 MB.',
  });
});

test('a cover, speaker photo or sponsor file that is replaced or removed can no longer be read', async () => {
  const { organizer } = server;
  const newPicture = async () => (await upload('a.jpg', await picture())).body.url;
  const statuses = (...urls: string[]) => Promise.all(urls.map(async (url) => (await download(url)).status));
  const [coverUrl, photoUrl, logoUrl, bannerUrl, later] = await Promise.all(Array.from({ length: 5 }, newPicture));
  const brochure = (await upload('prices.txt', 'Prices', 'document')).body.url;
  const params = { id: (await server.createEvent({ coverUrl })).id };
  const speaker = await organizer.ok('POST /events/:id/speakers', { params, body: { name: 'Marta', photoUrl } });
  const sponsor = await organizer.ok('POST /events/:id/sponsors', {
    params,
    body: { name: 'Nordvek', tier: 'gold', logoUrl, bannerUrl, brochures: [{ title: 'Prices', url: brochure }] },
  });

  await organizer.ok('PATCH /events/:id', { params, body: { coverUrl: null } });
  await organizer.ok('PATCH /speakers/:id', { params: { id: speaker.id }, body: { photoUrl: later } });
  await organizer.ok('PATCH /sponsors/:id', { params: { id: sponsor.id }, body: { brochures: [] } });
  expect(await statuses(coverUrl, photoUrl, brochure)).toEqual([404, 404, 404]);
  expect(await statuses(later, logoUrl, bannerUrl)).toEqual([200, 200, 200]);

  await organizer.ok('DELETE /speakers/:id', { params: { id: speaker.id } });
  await organizer.ok('DELETE /sponsors/:id', { params: { id: sponsor.id } });
  expect(await statuses(later, logoUrl, bannerUrl)).toEqual([404, 404, 404]);
});
