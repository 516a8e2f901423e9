import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { XMLParser } from 'fast-xml-parser';
import { decodeText, oneLine, unreadable } from '../../../core/table-import';
import { mapInTurns } from '../../../core/turns';
import { checkedZone, toInstant } from '../../../core/zones';
import { type ProgrammeFile, readableText, readEntries, rowProblem, type Source } from './entries';
import { addDays, minutesOf, readDay, splitTime } from './written-times';

/** frab, pretalx and Pentabarf agree on the names, but on little else, so every value is taken as it comes. */
type Node = Partial<Record<string, unknown>>;

const node = (value: unknown): Node =>
  typeof value === 'object' && value !== null ? (value as Node) : { '#text': value };
const nodes = (value: unknown): Node[] => [value ?? []].flat().map(node);

function text(value: unknown): string {
  const inner = node(value)['#text'] ?? node(value).en;
  return typeof inner === 'string' || typeof inner === 'number' ? String(inner).trim() : '';
}

interface Schedule {
  conference: Node;
  talks: { talk: Node; day: Node; room: string; persons: Node[] }[];
  /** Some schedules keep biographies in a list of their own. */
  people: Node[];
}

function fromJson(source: string): Schedule {
  let root: Node;
  try {
    root = node(JSON.parse(source));
  } catch (error) {
    throw unreadable(`The file is not whole, valid JSON: ${(error as Error).message}`);
  }
  const conference = node(node(root.schedule ?? root).conference);
  const talks = nodes(conference.days).flatMap((day) =>
    Object.entries(node(day.rooms)).flatMap(([room, inRoom]) =>
      nodes(inRoom).map((talk) => ({ talk, day, room, persons: nodes(talk.persons) })),
    ),
  );
  return { conference, talks, people: [] };
}

const XML_OPTIONS = { ignoreAttributes: false, attributeNamePrefix: '', parseTagValue: false, htmlEntities: true };
/** Leaves each talk and person as text, so that a large file can be parsed a little at a time. */
const outlineParser = new XMLParser({
  ...XML_OPTIONS,
  stopNodes: ['schedule.day.room.event', 'schedule.persons.person'],
});
const partParser = new XMLParser({
  ...XML_OPTIONS,
  stopNodes: ['part.links', 'part.attachments', 'part.abstract', 'part.description'],
});
const plainParser = new XMLParser(XML_OPTIONS);

function opened(closed: Node): Node {
  const part = node(node(partParser.parse(`<part>${text(closed)}</part>`)).part);
  // HTML comes escaped, in CDATA, or as elements of the XML itself. Only the first two need unwrapping.
  const unwrapped = (raw: string): string =>
    raw.includes('<') && !raw.startsWith('<![CDATA[') ? raw : text(node(plainParser.parse(`<t>${raw}</t>`)).t);
  return {
    ...closed,
    ...part,
    abstract: unwrapped(text(part.abstract)),
    description: unwrapped(text(part.description)),
  };
}

async function fromXml(source: string): Promise<Schedule> {
  if (source.includes('<!ENTITY')) throw unreadable('The file defines XML entities, which a schedule does not need.');
  if (!/<schedule[\s>]/.test(source)) return { conference: {}, talks: [], people: [] };
  if (!source.includes('</schedule>')) throw unreadable('The file is cut short. Download the schedule again.');
  try {
    const schedule = node(node(outlineParser.parse(source)).schedule);
    const closed = nodes(schedule.day).flatMap((day) =>
      nodes(day.room).flatMap((room) => nodes(room.event).map((talk) => ({ talk, day, room: text(room.name) }))),
    );
    return {
      conference: node(schedule.conference),
      people: await mapInTurns(nodes(node(schedule.persons).person), opened),
      talks: await mapInTurns(closed, (place) => {
        const talk = opened(place.talk);
        return { ...place, talk, persons: nodes(node(talk.persons).person) };
      }),
    };
  } catch (error) {
    throw unreadable(`The file is not valid XML: ${(error as Error).message.slice(0, 200)}`);
  }
}

/** Older schedules have no instant, only a start under a day that runs on until the conference's `day_change`. */
function startOf(talk: Node, day: Node, conference: Node, timezone: string): Date {
  const stated = splitTime(text(talk.date));
  const clock = stated.clock ?? splitTime(text(talk.start)).clock;
  const date = stated.date || text(day.date);
  if (!clock || !date) throw rowProblem('It has no start time.');
  const afterMidnight = !stated.date && clock < (splitTime(text(conference.day_change)).clock ?? '');
  return toInstant(`${addDays(readDay(date, undefined, []), afterMidnight ? 1 : 0)}T${clock}`, timezone, 'row');
}

const joined = (...parts: unknown[]): string =>
  [...new Set(parts.map((part) => readableText(text(part))))].filter(Boolean).join('\n\n');

/** Whether an upload is XML or JSON, by its first character after any byte-order mark. */
export function isSchedule(bytes: Buffer): boolean {
  return /^\s*(<|\{|\[\s*\{)/.test(legacyHookDecode(bytes.subarray(0, 200)));
}

export async function readSchedule(bytes: Buffer, eventZone: string): Promise<ProgrammeFile> {
  const source = decodeText(bytes).trim();
  const { conference, talks, people } = source.startsWith('<') ? await fromXml(source) : fromJson(source);
  if (talks.length === 0)
    throw unreadable('No sessions were found. Use the schedule.xml or schedule.json that frab or pretalx exports.');
  const timezone = text(conference.time_zone_name) ? checkedZone(text(conference.time_zone_name)) : eventZone;
  const idOf = (item: Node): string | undefined => text(item.guid) || text(item.code) || text(item.id) || undefined;
  const profiles = new Map(people.map((person) => [idOf(person), person]));
  profiles.delete(undefined);

  const sources = talks.map(({ talk, day, room, persons }, index): Source => ({
    row: index + 1,
    title: oneLine(readableText(text(talk.title))),
    sourceId: idOf(talk),
    read() {
      const startsAt = startOf(talk, day, conference, timezone);
      if (!text(talk.duration)) throw rowProblem('It has no duration.');
      const speakers = persons.map((person) => {
        const profile = profiles.get(idOf(person)) ?? person;
        return {
          sourceId: idOf(person),
          name: oneLine(text(person.public_name) || text(person.name) || text(person) || text(profile.name)),
          bio: joined(profile.biography, profile.extended_biography) || undefined,
        };
      });
      return {
        startsAt,
        endsAt: new Date(+startsAt + minutesOf(text(talk.duration), 'd:h:m') * 60_000),
        room: oneLine(text(talk.room) || room),
        track: oneLine(text(talk.track)),
        description: joined(talk.subtitle, talk.abstract, talk.description),
        isBreak: /^break$/i.test(text(talk.type)),
        speakers: speakers.filter(({ name }) => name),
      };
    },
  }));
  return { ...(await readEntries(sources)), layout: null, dateQuestion: null, incomplete: false, timezone };
}
