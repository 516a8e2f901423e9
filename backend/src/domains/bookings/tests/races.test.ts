import type { Session } from '@event-companion/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasPostgres, serverForFile } from '../../../../testing';
import type { Person } from '../../../../testing/person';
import { Scene } from '../../sessions/tests/scene';
import { cancel, entriesOf, reserve, wait } from './seats';

const server = serverForFile();

const PEOPLE = 6;
/** Each overlaps its neighbours. */
const SLOTS = [
  ['10:00', '11:00', 1],
  ['10:30', '11:30', 2],
  ['11:00', '12:00', 1],
  ['11:30', '12:30', 2],
] as const;

const step = fc.record({
  kind: fc.constantFrom('reserve', 'reserve', 'swap', 'swap', 'cancel', 'wait', 'wait', 'leave'),
  person: fc.nat(PEOPLE - 1),
  session: fc.nat(SLOTS.length - 1),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** Everyone goes for one session, as when reserving opens. */
const rush = fc
  .nat(SLOTS.length - 1)
  .map((session) => Array.from({ length: PEOPLE }, (_, person): Step => ({ kind: 'reserve', person, session })));
const mixed = fc.array(step, { minLength: 12, maxLength: 16 });

/** The steps of a wave are sent at once. */
const waves = fc.tuple(rush, mixed, mixed, mixed);

type Span = Pick<Session, 'startsAt' | 'endsAt'>;
const overlap = (a: Span, b: Span) => a.startsAt < b.endsAt && b.startsAt < a.endsAt;

async function stateOf(person: Person, eventId: string) {
  const entries = (await entriesOf(person)).filter(({ session }) => session.eventId === eventId);
  return {
    person,
    seats: entries.flatMap(({ session, booking }) => (booking ? [{ id: booking.id, session }] : [])),
    awaited: entries.filter(({ position }) => position !== null).map(({ session }) => session),
  };
}
type State = Awaited<ReturnType<typeof stateOf>>;

/** Returns the answer, and the bookings that were rightly given up. */
async function perform(kind: Step['kind'], { person, seats }: State, session: Session) {
  const [first] = seats;
  if (kind === 'wait') return { answer: await wait(person, session), givenUp: [] };
  if (kind === 'leave')
    return { answer: await person.call('DELETE /sessions/:id/waitlist', { params: { id: session.id } }), givenUp: [] };
  if (kind === 'cancel' && first) return { answer: await cancel(person, first), givenUp: [first] };
  const old = seats.filter(
    (seat) => kind === 'swap' && seat.session.id !== session.id && overlap(seat.session, session),
  );
  const answer = await reserve(person, session, ...old);
  return { answer, givenUp: answer.status < 300 ? old : [] };
}

test.runIf(hasPostgres)('concurrent reserving, cancelling, swapping and waiting keep every rule', async () => {
  const people = await Promise.all(Array.from({ length: PEOPLE }, () => server.signIn()));
  const outcomes = new Set<string>();

  async function run(plan: Step[][]): Promise<void> {
    const scene = await Scene.open(server);
    const sessions: Session[] = [];
    for (const [from, to, seats] of SLOTS) sessions.push(await scene.add(from, from, to, { seats }));
    await Promise.all(people.map((person) => person.register(scene)));
    const read = () => Promise.all(people.map((person) => stateOf(person, scene.id)));

    let states = await read();
    for (const wave of plan) {
      const before = states;
      const results = await Promise.all(
        wave.map(({ kind, person, session }) => perform(kind, before[person]!, sessions[session]!)),
      );
      states = await read();
      results.forEach(({ answer }, index) => outcomes.add(`${wave[index]?.kind} ${answer.body.code ?? 'done'}`));
      expect(
        results.map(({ answer }) => answer.status).filter((status) => status > 409),
        'a fault',
      ).toEqual([]);

      const all = states.flatMap(({ seats }) => seats);
      const accountedFor = [...all, ...results.flatMap(({ givenUp }) => givenUp)].map(({ id }) => id);
      for (const { id } of before.flatMap(({ seats }) => seats)) expect(accountedFor, 'a lost seat').toContain(id);
      for (const { seats } of states)
        expect(
          seats.filter((a) => seats.some((b) => a !== b && overlap(a.session, b.session))),
          'an overlap',
        ).toEqual([]);

      for (const session of await scene.sessions()) {
        const free = session.seats! - all.filter((seat) => seat.session.id === session.id).length;
        expect(free, 'an oversold session').toBeGreaterThanOrEqual(0);
        expect(session.seatsLeft, 'a wrong count').toBe(free);
        const couldSit = ({ awaited, seats }: State) =>
          awaited.some(({ id }) => id === session.id) && !seats.some((seat) => overlap(seat.session, session));
        expect(free > 0 && states.some(couldSit), 'someone left waiting for a free seat').toBe(false);
      }
    }
    // Seats at a cancelled event clash with nothing, so the next run starts clean.
    await server.organizer.ok('PATCH /events/:id', { params: scene.params, body: { status: 'cancelled' } });
  }

  await fc.assert(fc.asyncProperty(waves, run), { seed: 20270318, numRuns: 8, endOnFailure: true });
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      'reserve CLASH',
      'reserve NO_SEATS',
      'swap done',
      'swap NO_SEATS',
      'cancel done',
      'wait done',
    ]),
  );
});
