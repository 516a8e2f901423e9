import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import type { Context } from './context';
import type { FileReply } from './replies';

const REFRESH_SECONDS = 3600;

export interface CalendarEntry {
  /** The record's id. It becomes the UID, by which a calendar replaces the entry instead of adding a second. */
  id: string;
  /** The SEQUENCE: it must rise when the time, place or status changes. */
  revision: number;
  title: string;
  description: string;
  location: string;
  startsAt: Date;
  endsAt: Date;
  cancelled: boolean;
  /** A path from `links`. */
  path: string;
}

/** iCalendar allows no control character in text but the tab and line breaks. */
function printable(text: string): string {
  return text.replace(/(?![\t\n\r])\p{Cc}/gu, ' ');
}

/** An .ics file with every time in UTC, which each calendar shows in its own zone. */
export function calendarFile({ now, services }: Context, name: string, entries: CalendarEntry[]): FileReply {
  const calendar = new ICalCalendar({
    name: printable(name).replace(/\s+/g, ' '),
    prodId: { company: 'Event Companion', product: 'Calendar' },
    ttl: REFRESH_SECONDS,
    events: entries.map((entry) => ({
      id: `${entry.id}@event-companion`,
      sequence: entry.revision,
      stamp: now,
      start: entry.startsAt,
      end: entry.endsAt,
      summary: printable(entry.title),
      description: printable(entry.description) || null,
      location: printable(entry.location) || null,
      status: entry.cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      url: services.settings.publicUrl + entry.path,
    })),
  });
  // The library leaves out the line break that must end the last line.
  return { bytes: `${calendar.toString()}\r\n`, type: 'text/calendar; charset=utf-8', name: `${name}.ics` };
}
