import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { speakers } from './tables';

export interface NamedSpeaker {
  name: string;
  sourceId?: string;
  bio?: string;
}

type Profile = Pick<typeof speakers.$inferSelect, 'id' | 'name' | 'bio' | 'sourceId' | 'importedName' | 'bioEdited'>;

const keyOf = (name: string): string => name.normalize().replace(/\s+/g, ' ').toLowerCase();

/** An event's speakers during an import: it finds the one that a file means, and notes what to add and change. */
export class ImportedSpeakers {
  /** The ids of speakers whose name or bio the file changes. */
  readonly revised = new Set<string>();
  added = 0;
  readonly #eventId: string;
  readonly #bySource = new Map<string, Profile>();
  readonly #byName = new Map<string, Profile[]>();
  readonly #unsaved = new Set<Profile>();
  readonly #seen = new Set<Profile>();

  private constructor(eventId: string) {
    this.#eventId = eventId;
  }

  /** `lock` keeps a speaker's own edit from landing between this read and `save`. */
  static async read({ db }: Context, eventId: string, lock: boolean): Promise<ImportedSpeakers> {
    const known = new ImportedSpeakers(eventId);
    const query = db.select().from(speakers).where(eq(speakers.eventId, eventId)).orderBy(speakers.id);
    for (const speaker of await (lock ? query.for('no key update') : query)) known.#index(speaker);
    return known;
  }

  find(named: NamedSpeaker): Profile | undefined {
    const namesakes = this.#byName.get(keyOf(named.name)) ?? [];
    if (!named.sourceId) return namesakes[0];
    return this.#bySource.get(named.sourceId) ?? namesakes.find((speaker) => speaker.sourceId === null);
  }

  findOrAdd(named: NamedSpeaker): Profile {
    const found = this.find(named);
    if (found) return found;
    const { name, bio = '', sourceId = null } = named;
    const speaker = { id: randomUUID(), name, bio, sourceId, importedName: name, bioEdited: false };
    this.#index(speaker);
    this.#unsaved.add(speaker);
    this.#seen.add(speaker);
    this.added++;
    return speaker;
  }

  /** Takes the file's name and bio for a known speaker, except where someone has changed them in the app. */
  update(named: NamedSpeaker): void {
    const speaker = this.find(named);
    if (!speaker || this.#seen.has(speaker)) return;
    this.#seen.add(speaker);
    const name = named.sourceId && speaker.name === speaker.importedName ? named.name : speaker.name;
    const bio = speaker.bioEdited ? speaker.bio : (named.bio ?? speaker.bio);
    const sourceId = named.sourceId ?? speaker.sourceId;
    if (name !== speaker.name || bio !== speaker.bio) this.revised.add(speaker.id);
    else if (sourceId === speaker.sourceId && speaker.importedName !== null) return;
    this.#unsaved.add(Object.assign(speaker, { name, bio, sourceId, importedName: named.name }));
    this.#index(speaker);
  }

  async save({ db }: Context): Promise<void> {
    await db.execute(sql`
      insert into ${speakers} (id, event_id, name, bio, source_id, imported_name)
      select id, ${this.#eventId}, name, bio, "sourceId", "importedName"
      from json_to_recordset(${JSON.stringify([...this.#unsaved])}::text::json)
        as speaker(id uuid, name text, bio text, "sourceId" text, "importedName" text)
      on conflict (id) do update set name = excluded.name, bio = excluded.bio, source_id = excluded.source_id,
        imported_name = excluded.imported_name`);
  }

  #index(speaker: Profile): void {
    if (speaker.sourceId) this.#bySource.set(speaker.sourceId, speaker);
    for (const key of new Set([speaker.name, speaker.importedName ?? speaker.name].map(keyOf))) {
      this.#byName.set(key, [...(this.#byName.get(key) ?? []), speaker]);
    }
  }
}
