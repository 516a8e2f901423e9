import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import pg from 'pg';
import { expect, test } from 'vitest';
import { workspaceForFile } from '../../../testing/command';
import { createDatabase, hasPostgres } from '../../../testing/databases';
import { openPostgres } from '../../adapters/postgres-database';
import { describeFault } from '../../core/logging';
import { openChapter } from '../../domains/chapter/public';
import { readServeSettings, SETTING_NAMES } from '../settings';

const workspace = workspaceForFile();
const SETTINGS = {
  PUBLIC_URL: 'https://events.example.org/',
  GOOGLE_CLIENT_ID: 'chapter.apps.example',
  GOOGLE_CLIENT_SECRET: 'client-secret',
  ORGANIZER_EMAILS: 'Olivia@example.org, oscar@example.org',
};

test('without its settings, serve names each one and makes nothing', async () => {
  const { code, output } = await workspace.run(['serve']);
  expect(code).toBe(1);
  for (const name of Object.keys(SETTINGS)) expect(output).toContain(`${name} is missing`);
  expect(existsSync(join(workspace.directory, 'data'))).toBe(false);
});

test.each([
  ['PUBLIC_URL', 'http://events.example.org'],
  ['PUBLIC_URL', 'https://example.org/events'],
  ['PUBLIC_URL', 'events'],
  ['ORGANIZER_EMAILS', 'olivia@example.org, oscar'],
  ['DATABASE_URL', 'mysql://user:hunter2@db/events'],
  ['PHONE_REGION', 'Portugal'],
  ['PORT', '70000'],
  ['HOST', 'every where'],
  ['LOG_LEVEL', 'loud'],
])('a wrong %s is named, and its value is not repeated', (name, value) => {
  const read = () => readServeSettings({ ...SETTINGS, [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow('hunter2');
});

test('.env.example lists every setting, and holds no secret that would let serve start', () => {
  const example = readFileSync(new URL('../../../../.env.example', import.meta.url), 'utf8');
  expect(example.match(/[A-Z_]+(?==)/g)?.sort()).toEqual(SETTING_NAMES.toSorted());
  expect(() => readServeSettings(parseEnv(example) as Record<string, string>)).toThrow(
    'GOOGLE_CLIENT_SECRET is missing',
  );
});

test('serve runs from .env, keeps others off its data, logs nothing private and finishes a request when stopped', async () => {
  const dotEnv = Object.entries({ ...SETTINGS, CHAPTER_NAME: 'Lisbon Chapter' }).map((pair) => pair.join('='));
  writeFileSync(join(workspace.directory, '.env'), dotEnv.join('\n'));
  const { stranger, command, url } = await workspace.start(['serve']);

  const { body, headers } = await stranger.call('GET /chapter');
  expect(body).toMatchObject({ name: 'Lisbon Chapter', signIn: 'google', publicUrl: 'https://events.example.org' });
  expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers.get('strict-transport-security')).toMatch(/^max-age=/);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  for (const idToken of ['organizer@example.org', 'olivia@example.org', 'any-token'])
    expect((await stranger.call('POST /auth/google', { body: { idToken } })).status).toBe(401);

  for (const args of [['serve'], ['backup', 'chapter.tgz']])
    expect(await workspace.run(args)).toEqual({ code: 1, output: expect.stringContaining('Another Event Companion') });

  for (const path of [
    '/api/v1/events?q=private',
    '/api/v1/calendars/private/agenda.ics',
    '/api/v1/private',
    '/%private',
  ])
    await fetch(url + path, { headers: { authorization: 'Bearer private' } });

  const slow = request(`${url}/api/v1/auth/google`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');
  const stopped = command.stop();
  await expect.poll(() => fetch(url).catch(() => 'closed'), { timeout: 7000 }).toBe('closed');
  const [response] = await once(slow.end('{"idToken":"private"}'), 'response');
  expect(response.resume().statusCode).toBe(401);
  expect(await stopped).toBe(0);

  const lines = command.output.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ route: '/api/v1/calendars/:secret/agenda.ics', status: 404 }),
  );
  expect(command.output).not.toMatch(/private|@example|client-secret/);

  const local = await workspace.run(['local', '--data-dir', 'data/live']);
  expect(local).toEqual({ code: 1, output: expect.stringContaining('belongs to a live chapter') });
});

test("a failed query is logged without people's data", () => {
  const cause = Object.assign(new Error('invalid input syntax for type uuid: "Ana Díaz"'), { code: '22P02' });
  const logged = describeFault(new Error('Failed query\nparams: +351912345678', { cause }));
  expect(logged).toMatchObject({ code: '22P02', fault: 'Error: invalid input syntax for type uuid: …' });
  expect(JSON.stringify(logged)).not.toMatch(/Ana|351912/);
});

test.runIf(hasPostgres)(
  'a database of the other kind, or of a newer release, is refused before any migration',
  async () => {
    const url = await createDatabase();
    const database = await openPostgres(url);
    await openChapter(database.db, 'local');
    await database.close();
    const client = new pg.Client(url);
    await client.connect();
    const journal = async () => (await client.query('select created_at from drizzle.__drizzle_migrations')).rows;

    // As far as the journal says, every migration is now due.
    await client.query('delete from drizzle.__drizzle_migrations');
    const live = await workspace.run(['serve'], { ...SETTINGS, DATABASE_URL: url });
    expect(live).toEqual({ code: 1, output: expect.stringContaining('was made by `local`') });
    expect(await journal()).toEqual([]);

    await client.query(`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9000000000000)`);
    await expect(openPostgres(url)).rejects.toThrow('newer release');
    expect(await journal()).toHaveLength(1);
    await client.end();
  },
);
