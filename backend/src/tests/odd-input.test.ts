import { type Endpoint, endpoints, id, type Route } from '@event-companion/contract';
import { API_PREFIX } from '@event-companion/contract/shared/paths';
import fc from 'fast-check';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { serverForFile } from '../../testing';
import { LiveChapter } from '../../testing/google-provider';
import { BULKY_TEXTS, ODD_CURSORS, ODD_TEXTS, ODD_VALUES, variantsOf } from '../../testing/odd-values';
import { Person } from '../../testing/person';
import { buildScene, type Example, exampleFor, ROUTES, type Scene } from '../../testing/scene';
import { type Place, placesOf, valueAt, withValue } from '../../testing/scene/inputs';
import { SOCKET_EVENTS } from '../../testing/scene/socket-events';

/** Tries for each place in a request. `npm run test:odd-input` asks for many more. */
const TRIES = Number(process.env.ODD_TRIES ?? 3);
const seed = Number(process.env.ODD_SEED ?? 2027);
const options = { timeout: 30_000 * TRIES };

const server = serverForFile({ realClock: true });
const tally = { sent: 0, taken: 0 };
let scene: Scene;
/** Lends its ids, and so may lose its records. */
let decoy: Scene;
let reads: [Route, Example][];

beforeAll(async () => {
  scene = await buildScene(server);
  decoy = await buildScene(server);
  reads = [];
  for (const route of ROUTES.filter((each) => each.startsWith('GET ')))
    reads.push([route, await exampleFor(scene, route)]);
});

/** The choices that a schema names anywhere inside it. */
function choicesIn(schema: z.ZodType | undefined): unknown[] {
  const described = JSON.stringify(schema ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) : {});
  return [...described.matchAll(/"enum":(\[.*?\])/g)].flatMap(([, list]) => JSON.parse(list!));
}

/** The places in the example, and those that it leaves out. */
function placesFor(endpoint: Endpoint, example: Example): Place[] {
  const declared = (['query', 'body'] as const).flatMap((part) => {
    const schema = endpoint[part];
    return schema instanceof z.ZodObject ? Object.keys(schema.shape).map((key) => [part, key]) : [];
  });
  return [...declared.filter((place) => valueAt(example, place) === undefined), ...placesOf(example)];
}

/** Most odd values stop at the schema, so those that pass it are chosen more often. */
function oddValueFor(endpoint: Endpoint, example: Example, place: Place): fc.Arbitrary<unknown> {
  const part = place[0] as 'params' | 'query' | 'body';
  const schema = part === 'params' ? undefined : endpoint[part];
  const { event, session, sponsor, friend, booking, pictureUrl, documentUrl } = decoy;
  const ofOtherKinds = [event.id, session.id, sponsor.id, friend.id, friend.id.toUpperCase(), [booking.id]];
  const all = [...ODD_VALUES, ...variantsOf(valueAt(example, place)), ...ofOtherKinds, pictureUrl, documentUrl];
  // An address holds only text, and no half of a surrogate pair.
  const sendable = part === 'body' ? all : all.map((value) => Buffer.from(String(value)).toString().slice(0, 1000));
  const passes = (value: unknown) =>
    (schema?.safeParse(withValue(example, place, value)[part]) ?? id.safeParse(value)).success;
  const passing = place[1] === 'cursor' ? ODD_CURSORS : [...sendable, ...choicesIn(schema)].filter(passes);
  const any = fc.constantFrom(...sendable);
  return passing.length > 0 ? fc.oneof({ arbitrary: fc.constantFrom(...passing), weight: 4 }, any) : any;
}

/** Puts odd text in a cell of a table, cuts a file short, or changes some of its bytes. */
function oddFileFor({ name, content }: NonNullable<Example['file']>): fc.Arbitrary<[Place, unknown]> {
  const bytes = Buffer.from(content);
  const text = fc.constantFrom(...ODD_TEXTS);
  const at = fc.nat(bytes.length - 1);
  const cells = bytes.toString().split(/([,\n])/);
  const contents = fc.oneof(
    {
      weight: name.endsWith('.csv') ? 8 : 0,
      arbitrary: fc
        .tuple(fc.nat(cells.length >> 1), text)
        .map(([cell, odd]) => withValue(cells, [String(cell * 2)], `"${odd.replaceAll('"', '""')}"`).join('')),
    },
    at.map((end) => bytes.subarray(0, end)),
    fc
      .tuple(at, fc.nat(255))
      .map(([start, byte]) => Buffer.from(bytes).fill(byte, start, Math.min(start + 4, bytes.length))),
    text,
  );
  return fc.oneof(
    { weight: 4, arbitrary: contents.map((odd): [Place, unknown] => [['file', 'content'], odd]) },
    text.map((odd): [Place, unknown] => [['file', 'name'], odd + name]),
  );
}

async function sendOddInput(route: Route, stranger?: Person) {
  const endpoint: Endpoint = endpoints[route];
  let example = await exampleFor(scene, route);
  const changes = placesFor(endpoint, example).map((place) =>
    fc.tuple(fc.constant(place), oddValueFor(endpoint, example, place)),
  );
  if (example.file) changes.push(...Array<fc.Arbitrary<[Place, unknown]>>(8).fill(oddFileFor(example.file)));
  if (changes.length === 0) return;

  const someChanges = fc.array(fc.oneof(...changes), { minLength: 1, maxLength: Math.min(2, changes.length) });
  const property = fc.asyncProperty(someChanges, fc.nat(3), async (chosen, caller) => {
    const request = chosen.reduce((input, [place, value]) => withValue(input, place, value), example);
    const { status, body } = await (stranger ?? (caller === 3 ? scene.organizer : example.as)).call(route, request);
    expect(status).toBeLessThan(500);
    if (status >= 400) expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    tally.sent++;
    if (status < 400) tally.taken++;
    if ((status < 300 && /^(POST|DELETE)/.test(route)) || status === 429) example = await exampleFor(scene, route);
  });
  await fc.assert(property, {
    seed: seed + ROUTES.indexOf(route),
    numRuns: TRIES * changes.length,
    endOnFailure: true,
  });
}

/** Fills one text after another to its limit, since some faults need several at once. */
async function sendBulkyInput(route: Route) {
  const { body: schema }: Endpoint = endpoints[route];
  if (!schema) return;
  let example = await exampleFor(scene, route);
  const filled: [Place, string][] = [];
  for (const place of placesFor(endpoints[route], example).filter(([part]) => part === 'body')) {
    const text = BULKY_TEXTS.find((each) => schema.safeParse(withValue(example, place, each).body).success);
    if (!text) continue;
    const request = filled.reduce((input, change) => withValue(input, ...change), withValue(example, place, text));
    const { status } = await example.as.call(route, request);
    expect(status, place.join('.')).toBeLessThan(500);
    if (status >= 300) continue;
    filled.push([place, text]);
    if (route.startsWith('POST')) example = await exampleFor(scene, route);
  }
}

async function tryRoute(route: Route) {
  await sendBulkyInput(route);
  await sendOddInput(route);
}

/** What was stored goes on into lists, exports, calendars and PDFs. */
async function readEverything() {
  for (const [route, example] of reads)
    expect.soft((await example.as.call(route, example)).status, route).toBeLessThan(500);
}

const isRelay = (route: string) => route.includes('/auth/google/');
const isChange = (route: string) => route.startsWith('PATCH ');

test.for(ROUTES.filter((route) => !isChange(route) && !isRelay(route)))('%s', options, tryRoute);

test("Google's relay and sign-in, on a live server", options, async () => {
  const chapter = await new LiveChapter().start();
  onTestFinished(() => chapter.stop());
  for (const route of ROUTES.filter((each) => each.includes('/auth/google')))
    await sendOddInput(route, chapter.server.stranger);
});

test.for(Object.entries(SOCKET_EVENTS))('the socket event %s', options, async ([name, valid]) => {
  const socket = await scene.friend.connect();
  onTestFinished(() => void socket.close());
  const sample = valid(scene);
  const places = [[], ...(typeof sample === 'object' ? Object.keys(sample).map((key) => [key]) : [])];
  const odd = fc.constantFrom(...ODD_VALUES, ...variantsOf(sample), ...ODD_TEXTS.map((text) => `event:${text}`));
  const property = fc.asyncProperty(fc.constantFrom(...places), odd, async (place, value) => {
    const payload = withValue(valid(scene), place, value);
    // Without an acknowledgement, and with something else in its place.
    socket.emit(name, payload, value === null ? {} : null);
    const answer = await socket.emitWithAck(name === 'unfollow' ? 'follow' : name, payload);
    expect(answer.status ?? 200).toBeLessThan(500);
  });
  const reported = vi.spyOn(server.app.log, 'error');
  await fc.assert(property, { seed, numRuns: TRIES * 5, endOnFailure: true });
  expect(reported).not.toHaveBeenCalled();
});

test('the auth token of a socket or a request', async () => {
  for (const token of ODD_VALUES.filter((value) => JSON.stringify([value]).length < 300))
    await expect(new Person(server, token as string).connect()).rejects.toMatchObject({ data: { code: 'SIGNED_OUT' } });
  for (const authorization of ['Bearer', 'Bearer a b', 'Basic ÿ', `Bearer ${'ÿ'.repeat(5000)}`])
    expect((await scene.stranger.call('GET /me', { headers: { authorization } })).status).toBe(401);
});

test('requests that are not well formed', async () => {
  const send = async (method: string, path: string, type?: string, body?: string) => {
    const headers = { authorization: `Bearer ${scene.organizer.token}`, ...(type && { 'content-type': type }) };
    const response = await fetch(server.url + path, { method, headers, body });
    expect(response.status, `${path} ${type} ${body?.slice(0, 40)}`).toBeLessThan(500);
    await response.arrayBuffer();
  };
  for (const odd of ['%', '%00', '%ED%A0%80', '%FF', 'a'.repeat(5000), '..%2F..%2F', '?q=%00&q=1&cursor[a]=%'])
    for (const path of ['', '/events', '/media', `/events/${scene.event.id}/registrations?q=`, '/calendars'])
      for (const end of ['', '/agenda.ics']) await send('GET', `${API_PREFIX}${path}/${odd}${end}`);
  const bodies = [
    '',
    '{',
    'null',
    '7',
    '[]',
    '{"__proto__":{}}',
    '{"capacity":1e999}',
    '['.repeat(100_000),
    '--x\r\n\r\n',
  ];
  const types = ['application/json', 'text/plain', 'multipart/form-data', 'multipart/form-data; boundary=x', ';'];
  for (const path of ['/events', '/media'])
    for (const type of types) for (const body of bodies) await send('POST', API_PREFIX + path, type, body);
});

test('all that was added can be read', options, readEverything);

// These can leave the scene unfit for other examples, so they come last, and the event last of all.
const changesLast = ROUTES.filter(isChange).sort((a, b) => +a.includes('/events/') - +b.includes('/events/'));
test.for(changesLast)('%s', options, tryRoute);

test('all that was changed can be read', options, readEverything);

test('a good share of the odd requests reached a handler and was taken', () => {
  expect(tally.taken / tally.sent).toBeGreaterThan(0.3);
  if (process.env.ODD_TRIES) console.log(`${tally.sent} odd requests, ${tally.taken} taken`);
});
