import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Body, Event, Registration } from '@event-companion/contract';
import type { FastifyInstance } from 'fastify';
import { diskStore } from '../src/adapters/disk-store';
import { type AppOptions, buildApp } from '../src/build-app';
import type { Database } from '../src/core/database';
import type { Dependencies, Settings } from '../src/core/services';
import { isOwnHost } from '../src/local/host-check';
import type { Sample } from '../src/local/sample';
import { LOCAL_ORGANIZER, standInIdentity } from '../src/local/stand-in-identity';
import { openTestDatabase } from './databases';
import { freePort } from './free-port';
import { Person } from './person';

/** The real app on a database of its own and a loopback port, with a clock that tests set. */
export class TestServer {
  app!: FastifyInstance;
  database!: Database;
  url!: string;
  /** A free one is found unless this is set. */
  port: number | undefined;
  organizer!: Person;
  /** Someone who is not signed in. */
  stranger!: Person;
  /** Until a test sets it, the clock stands some weeks before the event that `createEvent` makes. */
  now: Date | undefined = new Date('2027-02-01T09:00:00Z');
  readonly mediaDir = mkdtempSync(join(tmpdir(), 'event-companion-media-'));
  #people = 0;

  async start(
    overrides: Partial<Dependencies> = {},
    options: AppOptions = {},
    settings: Partial<Settings> = {},
  ): Promise<this> {
    const port = this.port ?? (await freePort());
    this.url = `http://127.0.0.1:${port}`;
    this.database = overrides.database ?? (await openTestDatabase());
    const dependencies: Dependencies = {
      settings: {
        mode: 'local',
        chapterName: 'Project Leaders Chapter',
        publicUrl: this.url,
        organizerEmails: [LOCAL_ORGANIZER],
        ...settings,
      },
      database: this.database,
      files: diskStore(this.mediaDir),
      verifyIdentity: standInIdentity,
      clock: () => this.now ?? new Date(),
      ...overrides,
    };
    this.app = await buildApp(dependencies, { logLevel: 'warn', acceptsHost: isOwnHost, ...options });
    await this.app.listen({ host: '127.0.0.1', port });
    this.stranger = new Person(this);
    if (!overrides.verifyIdentity) this.organizer = await this.signIn('Olivia Ortega', LOCAL_ORGANIZER);
    return this;
  }

  async stop(): Promise<void> {
    this.app.server.closeAllConnections();
    await this.app.close();
    await this.database.close();
    rmSync(this.mediaDir, { recursive: true, force: true });
  }

  setTime(instant: string): void {
    this.now = new Date(instant);
  }

  /** Signs a person in and saves their profile. Each call without an address makes someone new. */
  async signIn(name = `Member ${this.#people + 1}`, email = `member${++this.#people}@example.org`): Promise<Person> {
    const { token, user } = await this.stranger.ok('POST /auth/google', { body: { idToken: email } });
    const person = new Person(this, token, { id: user.id, name, email: user.email });
    await person.ok('PATCH /me', { body: { name } });
    return person;
  }

  /** A published event on 18–19 March 2027 in Madrid, which is then an hour ahead of UTC. */
  createEvent(fields: Partial<Body<'POST /events'>> = {}): Promise<Event> {
    const defaults = {
      title: 'National Congress 2027',
      venue: 'Riverside Convention Centre',
      timezone: 'Europe/Madrid',
      status: 'published',
    } as const;
    return this.organizer.ok('POST /events', {
      body: { ...defaults, startsAt: '2027-03-18T09:00', endsAt: '2027-03-19T17:00', ...fields },
    });
  }

  /**
   * Adds the congress of `--sample`, live at `now`. Sign in to it as attendee, organizer, staff, speaker or sponsor
   * at example.org.
   */
  async fillSample(): Promise<Sample> {
    const { fillSample } = await import('../src/local/sample');
    const { app, now } = this;
    const setClock = (time: Date | undefined): void => void (this.now = time);
    return fillSample({ app, now: now ?? new Date(), homeZone: 'Europe/Madrid', setClock }).finally(() =>
      setClock(now),
    );
  }

  /** Someone new, registered for the event. */
  async attendee(event: { id: string }, name?: string): Promise<Person & { registration: Registration }> {
    const person = await this.signIn(name);
    return Object.assign(person, { registration: await person.register(event) });
  }
}
