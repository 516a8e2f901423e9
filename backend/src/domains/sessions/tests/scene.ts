import type { Body, ProgrammeImport, Session } from '@event-companion/contract';
import type { Answer, CallInput, Person } from '../../../../testing/person';
import type { TestServer } from '../../../../testing/test-server';

type Import = 'POST /events/:id/sessions/import';

/** An event on 18–19 March 2027 in Madrid, with short ways to build its programme. */
export class Scene {
  readonly server: TestServer;
  readonly id: string;
  readonly params: { id: string };

  private constructor(server: TestServer, id: string) {
    this.server = server;
    this.id = id;
    this.params = { id };
  }

  static async open(server: TestServer, fields?: Partial<Body<'POST /events'>>): Promise<Scene> {
    return new Scene(server, (await server.createEvent(fields)).id);
  }

  add(title: string, from: string, to: string, fields?: Partial<Body<'POST /events/:id/sessions'>>): Promise<Session> {
    const body = {
      title,
      room: `${title} room`,
      startsAt: `2027-03-18T${from}`,
      endsAt: `2027-03-18T${to}`,
      ...fields,
    };
    return this.server.organizer.ok('POST /events/:id/sessions', { params: this.params, body });
  }

  change({ id }: { id: string }, body: Body<'PATCH /sessions/:id'>): Promise<Answer<'PATCH /sessions/:id'>> {
    return this.server.organizer.call('PATCH /sessions/:id', { params: { id }, body });
  }

  async sessions(): Promise<Session[]> {
    return (await this.server.organizer.ok('GET /events/:id/sessions', { params: this.params })).items;
  }

  async titled(title: string): Promise<Session> {
    const session = (await this.sessions()).find((candidate) => candidate.title === title);
    if (!session) throw new Error(`No session is called ${title}.`);
    return session;
  }

  send(content: string | Uint8Array, input: CallInput<Import> = {}): Promise<Answer<Import>> {
    const file = { name: 'programme', content };
    return this.server.organizer.call('POST /events/:id/sessions/import', { params: this.params, file, ...input });
  }

  async import(content: string | Uint8Array, input?: CallInput<Import>): Promise<ProgrammeImport> {
    const { status, body } = await this.send(content, input);
    if (status !== 200) throw new Error(`The import answered ${status}: ${body.message}`);
    return body;
  }

  /** Someone new who is registered and has reserved these sessions. */
  async holder(...sessions: { id: string }[]): Promise<Person> {
    const person = await this.server.attendee(this);
    for (const { id } of sessions) await person.ok('POST /sessions/:id/bookings', { params: { id } });
    return person;
  }
}

export async function inbox(person: Person): Promise<{ title: string; body: string; target: string }[]> {
  return (await person.ok('GET /notifications')).items;
}
