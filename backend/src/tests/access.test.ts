import { endpoints, type Route } from '@event-companion/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { serverForFile } from '../../testing';
import { audienceOf, type Role, ROLES } from '../../testing/audiences';
import type { Answer, Person } from '../../testing/person';
import { buildScene, exampleFor, type Scene } from '../../testing/scene';
import { castRoles } from '../../testing/scene/roles';
import { events } from '../domains/events/tables';

const server = serverForFile({ realClock: true });
const ROUTES = Object.keys(endpoints) as Route[];

/** These change who the caller is, so each has a scene of its own. */
const CHANGES_THE_CALLER = [
  'POST /auth/sign-out',
  'DELETE /me',
  'POST /events/:id/registrations',
  'POST /connections',
  'POST /polls/:id/responses',
];

interface Stage {
  scene: Scene;
  people: Record<Role, Person>;
}

async function setStage(): Promise<Stage> {
  const scene = await buildScene(server);
  return { scene, people: await castRoles(scene) };
}

/** A conflict, such as "Already checked in", is an answer for someone who was let in. */
function outcomeOf({ status, body }: Answer<Route>): string {
  if (status === 401) return 'asked to sign in';
  if (status === 403 || status === 404 || /^NOT_(REGISTERED|CHECKED_IN)$/.test(body?.code ?? '')) return 'refused';
  return status < 300 || status === 409 ? 'let in' : `${status} ${body.message}`;
}

/** Who may be sent each private detail of the scene's attendee, who is in every kind of list. */
function secretsOf({ attendee }: Scene): [secret: string, mayKnow: Role[]][] {
  return [
    [attendee.token, []],
    [attendee.registration.qrToken, []],
    [attendee.registration.shortCode, []],
    [attendee.email, ['organizer', 'staff', 'representative']],
  ];
}

describe('every endpoint against every role', () => {
  let shared: Stage;
  beforeAll(async () => void (shared = await setStage()));

  test.each(ROUTES)('%s', async (route) => {
    const { scene, people } = CHANGES_THE_CALLER.includes(route) ? await setStage() : shared;
    const audience = audienceOf(route);
    let example = await exampleFor(scene, route);
    if (example.needsGoogle) {
      // The sign-in tests send these to a live server.
      expect((await example.as.call(route, example)).body.message).toContain('stand-in');
      return;
    }

    const outcomes: Partial<Record<Role, string>> = {};
    const expected: Partial<Record<Role, string>> = {};
    async function send(role: Role) {
      const answer = await people[role].call(route, example);
      outcomes[role] = outcomeOf(answer);
      for (const [secret, mayKnow] of secretsOf(scene))
        if (!mayKnow.includes(role)) expect(answer.bytes.toString(), `sent to: ${role}`).not.toContain(secret);
    }

    for (const role of ROLES.filter((each) => !audience.includes(each))) {
      expected[role] = role === 'signed out' ? 'asked to sign in' : 'refused';
      await send(role);
    }
    // This shows that those were refused for who they are, and did not use the record up.
    await example.as.ok(route, example);
    const owner = example.as;
    for (const role of audience.filter((each) => people[each] !== owner)) {
      if (/^DELETE .*:id(\/\w+\/:\w+)?$/.test(route)) example = await exampleFor(scene, route);
      expected[role] = 'let in';
      await send(role);
    }
    expect(outcomes).toEqual(expected);
    for (const role of ROLES.filter((each) => people[each] === owner)) expect(audience).toContain(role);
  });
});

test('all that belongs to a draft is missing for everyone but organizers', async () => {
  const scene = await buildScene(server);
  const ofAnEvent = (route: string) => /:id\b/.test(route) && !/ \/(connections|people|notifications)\//.test(route);
  const examples = [];
  for (const route of ROUTES.filter((each) => ofAnEvent(each) || endpoints[each].access !== 'organizer')) {
    const example = await exampleFor(scene, route);
    const namesEvent = JSON.stringify(example.body ?? {}).includes(scene.event.id);
    if (example.as !== scene.organizer && (ofAnEvent(route) || namesEvent)) examples.push({ route, example });
  }
  await server.database.db.update(events).set({ status: 'draft' });

  const shown = [];
  for (const { route, example } of examples)
    if ((await example.as.call(route, example)).status !== 404) shown.push(route);
  expect(shown).toEqual([]);
  expect(examples.length).toBeGreaterThan(60);
  expect((await scene.attendee.ok('GET /events')).items).toEqual([]);
});
