import { MAX_UPLOAD_BYTES } from '@event-companion/contract/shared/media';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';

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
