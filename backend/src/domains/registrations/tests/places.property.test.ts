import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasPostgres, serverForFile } from '../../../../testing';
import type { Person } from '../../../../testing/person';
import { cancel, join, leave, register } from './scene';

const server = serverForFile();
const PEOPLE = 14;

const capacities = fc.integer({ min: 0, max: 6 });
const steps = fc.oneof(
  {
    weight: 9,
    arbitrary: fc.record({ act: fc.constantFrom('register', 'join', 'join', 'leave'), who: fc.nat(PEOPLE - 1) }),
  },
  // `who` picks among those who hold a place, since most people hold none.
  { weight: 3, arbitrary: fc.record({ act: fc.constant('cancel'), who: fc.nat(PEOPLE - 1) }) },
  { weight: 1, arbitrary: fc.record({ act: fc.constant('resize'), capacity: capacities }) },
);
type Step = typeof steps extends fc.Arbitrary<infer Value> ? Value : never;

/** The steps of a round are sent at once. */
const rounds = fc.array(fc.array(steps, { minLength: 6, maxLength: 14 }), { minLength: 4, maxLength: 4 });

type State = {
  capacity: number;
  counter: number;
  held: { id: string; userId: string }[];
  line: string[];
};

/** One statement, and so one moment, even while a round is running. */
async function stateOf(eventId: string): Promise<State> {
  const { rows } = await server.database.db.execute<State>(sql`
    select capacity, places_taken as counter,
      (select coalesce(json_agg(json_build_object('id', r.id, 'userId', r.user_id)), '[]')
        from registrations r where r.event_id = e.id and r.status <> 'cancelled') as held,
      (select coalesce(json_agg(w.user_id order by w.ticket), '[]') from event_waitlist w where w.subject_id = e.id) as line
    from events e where e.id = ${eventId}`);
  return rows[0] as State;
}

function expectSound({ capacity, counter, held, line }: State): void {
  expect(counter, 'the counter is the number of registrations').toBe(held.length);
  if (line.length > 0) expect(held.length, 'no place is free while someone waits').toBeGreaterThanOrEqual(capacity);
  expect(
    held.filter(({ userId }) => line.includes(userId)),
    'nobody both has a place and waits',
  ).toEqual([]);
}

/** Returns how many people moved up from the line. */
function expectFair(before: State, after: State, round: Step[], people: Person[]): number {
  const admitted = after.held.filter(({ id }) => !before.held.some((old) => old.id === id)).map(({ userId }) => userId);
  // Lowering the capacity evicts nobody, so only a round that let someone in must end within it.
  const limit = Math.max(before.capacity, ...round.map((step) => (step.act === 'resize' ? step.capacity : 0)));
  if (admitted.length > 0) expect(after.held.length, 'nobody is admitted over capacity').toBeLessThanOrEqual(limit);

  const leavers = round.flatMap((step) => (step.act === 'leave' ? people[step.who]?.id : []));
  const patient = before.line.filter((userId) => !leavers.includes(userId));
  const stillWaiting = patient.filter((userId) => !admitted.includes(userId));
  expect(
    after.line
      .filter((userId) => !(leavers.includes(userId) && before.line.includes(userId)))
      .slice(0, stillWaiting.length),
    'those who wait keep their order, ahead of newcomers',
  ).toEqual(stillWaiting);
  if (stillWaiting[0]) {
    const ahead = before.line.slice(0, before.line.indexOf(stillWaiting[0]));
    expect(
      admitted.filter((userId) => !ahead.includes(userId)),
      'nobody jumps the line',
    ).toEqual([]);
  }
  return patient.length - stillWaiting.length;
}

function perform(
  step: Step,
  event: { id: string },
  { held }: State,
  people: Person[],
): Promise<{ status: number }> | [] {
  if (step.act === 'resize')
    return server.organizer.call('PATCH /events/:id', { params: { id: event.id }, body: { capacity: step.capacity } });
  if (step.act !== 'cancel') return { register, join, leave }[step.act](people[step.who] as Person, event);
  const holders = people.flatMap((person) =>
    held.filter(({ userId }) => userId === person.id).map(({ id }) => ({ person, id })),
  );
  const holder = holders[step.who % holders.length];
  return holder ? cancel(holder.person, holder) : [];
}

test.runIf(hasPostgres)(
  'under any mix at once, nobody is admitted over capacity, no place stays free while someone waits, and order is kept',
  async () => {
    const people = await Promise.all(Array.from({ length: PEOPLE }, () => server.signIn()));
    let movedUp = 0;
    const property = fc.asyncProperty(capacities, rounds, async (capacity, script) => {
      const event = await server.createEvent({ capacity });
      let before = await stateOf(event.id);
      for (const round of script) {
        const calls = round.flatMap((step) => perform(step, event, before, people));
        const glimpses = await Promise.all(calls.map((call) => call.then(() => stateOf(event.id))));
        for (const { status } of await Promise.all(calls)) expect([200, 201, 409]).toContain(status);
        const after = await stateOf(event.id);
        for (const state of [...glimpses, after]) expectSound(state);
        movedUp += expectFair(before, after, round, people);
        before = after;
      }
    });
    // The seed fixes the steps but not how they interleave, so a failure would not shrink.
    await fc.assert(property, { seed: 2027, numRuns: 25, endOnFailure: true, includeErrorInReport: true });
    expect(movedUp, 'the mix does move lines up').toBeGreaterThan(20);
  },
  180_000,
);
