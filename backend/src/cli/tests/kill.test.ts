import { join } from 'node:path';
import { expect, test } from 'vitest';
import { TOMORROW, workspaceForFile } from '../../../testing/command';
import { createDatabase, hasPostgres } from '../../../testing/databases';
import type { Person } from '../../../testing/person';
import { registrations } from '../../domains/registrations/tables';
import { openDatabase } from '../storage';

/** `npm run test:kill` asks for 20. */
const ROUNDS = Number(process.env.KILL_ROUNDS ?? 2);
const CLIENTS = 16;
const CAPACITY = 100_000;

const workspace = workspaceForFile();

test.for(hasPostgres ? ['embedded', 'postgres'] : ['embedded'])(
  'on %s, kill -9 in a rush loses no acknowledged registration or check-in',
  { timeout: 60_000 + ROUNDS * 30_000 },
  async (engine) => {
    const args = ['local', '--data-dir', engine];
    const databaseUrl = engine === 'postgres' ? await createDatabase() : undefined;
    if (databaseUrl) args.push('--database-url', databaseUrl);
    const server = await workspace.start(args);
    const event = await server.createEvent({ ...TOMORROW, capacity: CAPACITY });
    const params = { id: event.id };
    const acknowledged: { person: Person; qrToken: string; checkedIn: boolean }[] = [];
    const checkIn = (qrToken: string) =>
      server.organizer.call('POST /checkins', { body: { eventId: event.id, qrToken } });

    for (let round = 0; round < ROUNDS; round++) {
      // The kill comes straight after an acknowledgement, a different one each round.
      let untilKill = 40 + ((round * 37) % 120);
      const acknowledge = () => --untilKill === 0 && server.command.process.kill('SIGKILL');
      async function rush(): Promise<never> {
        for (;;) {
          const person = await server.attendee(event);
          const entry = { person, qrToken: person.registration.qrToken, checkedIn: false };
          acknowledged.push(entry);
          acknowledge();
          expect((await checkIn(entry.qrToken)).status).toBe(201);
          entry.checkedIn = true;
          acknowledge();
        }
      }
      // Only the lost connection may end a client.
      await Promise.all(Array.from({ length: CLIENTS }, () => expect(rush()).rejects.toThrow(TypeError)));
      expect(await server.command.exited).toBeNull();
      await workspace.start(args, { after: server });
    }

    for (const { person, qrToken, checkedIn } of acknowledged) {
      expect((await person.ok('GET /me/registrations')).items).toMatchObject([{ qrToken }]);
      const { body } = await checkIn(qrToken);
      expect(body.code ?? 'CHECKED_IN').toMatch(checkedIn ? 'ALREADY_CHECKED_IN' : 'CHECKED_IN');
    }
    // A write whose answer was cut off may have landed, but never half of it.
    const { capacityLeft } = await server.organizer.ok('GET /events/:id', { params });
    await server.command.stop();
    const database = await openDatabase({ dataDir: join(workspace.directory, engine), databaseUrl });
    const stored = await database.db.$count(registrations).finally(() => database.close());
    expect(stored).toBeLessThanOrEqual(acknowledged.length + ROUNDS * CLIENTS);
    expect(capacityLeft).toBe(CAPACITY - stored);

    const checkIns = acknowledged.filter((entry) => entry.checkedIn).length;
    console.log(`${engine}: ${ROUNDS} kills; all ${acknowledged.length} registrations and ${checkIns} check-ins kept.`);
  },
);
