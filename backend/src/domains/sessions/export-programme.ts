import { type EventZone, offsetAt } from '@event-companion/contract/shared/local-time';
import type { TableFormat } from '@event-companion/contract/shared/tables';
import type { Context } from '../../core/context';
import { HOUR_MS } from '../../core/durations';
import type { FileReply } from '../../core/replies';
import { exportTable } from '../../core/table-export';
import { zoneOf } from '../../core/zones';
import type { EventRow } from '../events/tables';
import { readProgramme } from './programme';

const TWO_HOURS = 2 * HOUR_MS;

/** `2027-03-18 09:30` on the event's clock. Just after the clocks go back, only an offset says which 02:30 is meant. */
function timeCell(time: Date, zone: EventZone): string {
  const offset = offsetAt(time, zone);
  const wall = new Date(+time + offset * 60_000).toISOString().slice(0, 19).replace('T', ' ').replace(/:00$/, '');
  if (offsetAt(+time - TWO_HOURS, zone) <= offset) return wall;
  return `${wall}${offset < 0 ? '-' : '+'}${new Date(Math.abs(offset) * 60_000).toISOString().slice(11, 16)}`;
}

export async function exportProgramme(context: Context, event: EventRow, format: TableFormat): Promise<FileReply> {
  const zone = zoneOf(event);
  return exportTable({
    name: `${event.title} programme`,
    format,
    rows: (await readProgramme(context, event.id)).sessions,
    columns: [
      { header: 'Title', value: (session) => session.title },
      { header: 'Start', value: (session) => timeCell(session.startsAt, zone) },
      { header: 'End', value: (session) => timeCell(session.endsAt, zone) },
      { header: 'Room', value: (session) => session.room },
      { header: 'Track', value: (session) => session.track },
      { header: 'Speakers', value: (session) => session.speakers.map(({ name }) => name).join('; ') },
      { header: 'Seats', value: (session) => session.seats },
      { header: 'Break', value: (session) => (session.isBreak ? 'yes' : 'no') },
      { header: 'Cancelled', value: (session) => (session.cancelled ? 'yes' : 'no') },
      { header: 'Description', value: (session) => session.description },
      { header: 'ID', value: (session) => session.id },
    ],
  });
}
