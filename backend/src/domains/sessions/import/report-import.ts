import type { ImportChange } from '@event-companion/contract';
import { dayAndRange, type EventZone } from '@event-companion/contract/shared/local-time';
import { sessionWarnings } from '@event-companion/contract/shared/session-warnings';
import { zoneOf } from '../../../core/zones';
import type { EventRow } from '../../events/tables';
import type { SessionWithSpeakers } from '../programme';
import type { ProgrammeFile } from './entries';
import type { Part } from './match-sessions';
import type { Step } from './plan-import';

const MAX_WARNINGS = 5;

function shown(session: SessionWithSpeakers, zone: EventZone): Record<Part, string> {
  return {
    title: `“${session.title}”`,
    time: dayAndRange(session, zone),
    room: session.room,
    track: session.track ?? 'no track',
    speakers: session.speakers.map(({ name }) => name).join('; ') || 'no speakers',
    description: '',
    seats: session.seats === null ? 'no seat limit' : `${session.seats} seats`,
    isBreak: session.isBreak ? 'break' : 'session',
    cancelled: session.cancelled ? 'cancelled' : 'on',
  };
}

/** A step as the preview lists it, or nothing if it leaves the session as it is. */
export function changeOf(
  { before, after, changed }: Step,
  zone: EventZone,
  revisedSpeakers: Set<string>,
): ImportChange[] {
  const { title } = after;
  const profileChanged = after.speakers.some(({ id }) => revisedSpeakers.has(id));
  if (before && changed.length === 0 && !profileChanged) return [];
  const now = shown(after, zone);
  const place = [now.time, now.room, after.speakers.length > 0 && now.speakers].filter(Boolean).join(' · ');
  if (!before) return [{ kind: 'added', title, detail: place }];
  if (after.cancelled && !before.cancelled) {
    return [
      { kind: 'cancelled', title, detail: before.seatsTaken > 0 ? `${place} · ${before.seatsTaken} reserved` : place },
    ];
  }
  const then = shown(before, zone);
  const details = changed.map((part) => (part === 'description' ? 'New description' : `${then[part]} → ${now[part]}`));
  return [
    { kind: 'updated', title, detail: [...details, ...(profileChanged ? ['New speaker details'] : [])].join(' · ') },
  ];
}

/** What to look at again in the programme that the import leaves. */
export function warningsOf(file: ProgrammeFile, event: EventRow, programme: SessionWithSpeakers[]): string[] {
  const found = sessionWarnings(programme, { ...event, ...zoneOf(event) });
  const examples = programme
    .filter(({ id }) => found.has(id))
    .slice(0, MAX_WARNINGS)
    .map(({ id, title }) => `“${title}”: ${found.get(id)?.[0]}`);
  const more = found.size - examples.length;
  return [
    file.timezone &&
      file.timezone !== event.timezone &&
      `The file is in ${file.timezone}, but the event shows its times in ${event.timezone}.`,
    file.incomplete &&
      file.entries.length > 0 &&
      'Some rows could not be read at all, so no session is cancelled for being missing.',
    ...examples,
    more > 0 && `${more.toLocaleString('en')} more are marked in the list of sessions once imported.`,
  ].filter((warning) => typeof warning === 'string');
}
