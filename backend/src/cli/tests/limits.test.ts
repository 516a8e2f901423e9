import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { crc32, deflateSync } from 'node:zlib';
import type { Event } from '@event-companion/contract';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@event-companion/contract/shared/tables';
import { zipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { type ServerProcess, TOMORROW, workspaceForFile } from '../../../testing/command';
import { createDatabase, hasPostgres } from '../../../testing/databases';

/** `npm run test:crowd` asks for 2,000. */
const CROWD = Number(process.env.CROWD ?? 200);
const HEAP_MB = 192;
const MB = 1024 * 1024;

const workspace = workspaceForFile();
let server: ServerProcess;
let event: Event;

beforeAll(async () => {
  const args = hasPostgres ? ['local', '--database-url', await createDatabase()] : ['local'];
  server = await workspace.start(args, { env: { NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` } });
  event = await server.createEvent(TOMORROW);
});

/** Sends up to a gigabyte without saying how much is coming. Resolves to the status, or to 0 if the server hangs up. */
function sendEndless(path: string, type: string, head: string): Promise<number> {
  const chunk = Buffer.alloc(MB, 'x');
  const body = Readable.from([head, ...Array.from({ length: 1024 }, () => chunk)], { objectMode: false });
  const headers = { 'content-type': type, authorization: `Bearer ${server.organizer.token}` };
  return new Promise((resolve) => {
    const call = request(`${server.url}/api/v1${path}`, { method: 'POST', headers }, (response) => {
      resolve(response.statusCode ?? 0);
      call.destroy();
    });
    body.pipe(call.on('error', () => resolve(0)));
  });
}

/** A black PNG of 400 megapixels in about 50 kB. */
function hugePicture(side = 20_000): Buffer {
  const number = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (type: string, data: Buffer) => {
    const typed = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([number(data.length), typed, number(crc32(typed))]);
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.concat([number(side), number(side), Buffer.from([1, 0, 0, 0, 0])])),
    chunk('IDAT', deflateSync(Buffer.alloc((side / 8 + 1) * side))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

test(`what is past a limit is refused clearly by a server with a ${HEAP_MB} MB heap`, async () => {
  const { organizer } = server;
  const upload = (content: Buffer) => organizer.call('POST /media', { file: { name: 'photo.png', content } });
  const importFile = (name: string, content: Uint8Array | string) =>
    organizer.call('POST /events/:id/sessions/import', { params: { id: event.id }, file: { name, content } });
  const importPeople = (content: string) =>
    organizer.call('POST /events/:id/registrations/import', {
      params: { id: event.id },
      file: { name: 'a.csv', content },
    });
  const rows = `Title,Room\n${'Keynote,Hall\n'.repeat(MAX_IMPORT_ROWS + 1)}`;
  const [picture, workbook] = [hugePicture(), zipSync({ 'xl/workbook.xml': new Uint8Array(60 * MB) }, { level: 1 })];
  const refusals = {
    'more than the server takes': () => organizer.call('PATCH /me', { body: { name: 'x'.repeat(600 * 1024) } }),
    'larger than 25 MB': () => upload(Buffer.alloc(26 * MB)),
    'more than 110 megapixels': () => upload(picture),
    'larger than 10 MB': () => importFile('programme.csv', 'x'.repeat(11 * MB)),
    '20,000 rows': () => importFile('programme.csv', rows),
    'has more than 20,000 rows': () => importPeople(`Name,E-mail\n${'A,b\n'.repeat(2 * MB)}`),
    'unpacks to more than 50 MB': () => importFile('programme.xlsx', workbook),
  };
  const report: string[] = [];
  for (const [message, send] of Object.entries(refusals)) {
    const began = performance.now();
    const { status, body } = await send();
    report.push(`${message}: ${status} in ${Math.round(performance.now() - began)} ms`);
    expect(body.message).toContain(message);
    expect([413, 422]).toContain(status);
  }
  const wide = await importPeople(`Name,E-mail${',Note'.repeat(5000)}\nAna,ana@example.org\n`);
  expect(wide.body.layout?.columns).toHaveLength(MAX_IMPORT_COLUMNS);

  const socket = await organizer.connect();
  await expect(socket.emitWithAck('follow', 'x'.repeat(15 * 1024))).resolves.toBe(false);
  await expect(socket.emitWithAck('follow', 'x'.repeat(17 * 1024))).rejects.toThrow('disconnected');

  const part = '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.png"\r\n\r\n';
  expect([0, 413]).toContain(await sendEndless('/events', 'application/json', '{"title":"'));
  expect(await sendEndless('/media', 'multipart/form-data; boundary=edge', part)).toBe(413);
  expect((await organizer.call('GET /me')).status).toBe(200);

  if (process.platform !== 'linux') return;
  // Buffers are outside the heap, so the cap alone would not notice a gigabyte being held.
  const status = readFileSync(`/proc/${server.command.process.pid}/status`, 'utf8');
  const peakMb = Math.round(Number(/VmHWM:\s*(\d+)/.exec(status)?.[1]) / 1024);
  if (hasPostgres) expect(peakMb).toBeLessThan(600);
  if (process.env.CROWD) console.log([...report, `peak memory: ${peakMb} MB`].join('\n'));
});

test(`${CROWD} people at one address sign in, register and pass one scanner`, { timeout: 600_000 }, async () => {
  let waiting = CROWD;
  const began = performance.now();
  // `ok` throws at any refusal, a 429 included.
  async function lane(): Promise<void> {
    while (waiting > 0) {
      const typed = waiting-- % 4 === 0;
      const { qrToken, shortCode } = (await server.attendee(event)).registration;
      await server.organizer.ok('POST /checkins', {
        body: { eventId: event.id, ...(typed ? { shortCode } : { qrToken }) },
      });
    }
  }
  await Promise.all(Array.from({ length: 16 }, lane));
  if (process.env.CROWD) console.log(`${CROWD} people in ${((performance.now() - began) / 1000).toFixed(1)} s`);
});
