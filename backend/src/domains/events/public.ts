import type { Event } from '@event-companion/contract';
import type { EventZone } from '@event-companion/contract/shared/local-time';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { zoneOf } from '../../core/zones';
import { type EventRow, events } from './tables';

export function statusAt(event: EventRow, now: Date): Event['status'] {
  if (event.status !== 'published') return event.status;
  if (now >= event.endsAt) return 'ended';
  return now >= event.startsAt ? 'live' : 'published';
}

export function placesLeft({ capacity, placesTaken }: EventRow): number | null {
  return capacity === null ? null : Math.max(0, capacity - placesTaken);
}

export type PresentedEvent = Omit<EventRow, 'status'> & EventZone & Pick<Event, 'status' | 'capacityLeft'>;

export function presentEvent(event: EventRow, now: Date): PresentedEvent {
  return { ...event, ...zoneOf(event), status: statusAt(event, now), capacityLeft: placesLeft(event) };
}

/** The first lock in the order event, registration, session. It does not hold up inserts that only refer to the event. */
export async function lockEvent({ db }: Context, eventId: string): Promise<EventRow> {
  return only(await db.select().from(events).where(eq(events.id, eventId)).for('no key update'));
}

/** Tells the apps that show this event how many places it has left. */
export function announcePlaces(context: Context, eventId: string): void {
  context.signalSoon(`places:${eventId}`, async (later) => {
    const [event] = await later.db.select().from(events).where(eq(events.id, eventId));
    if (event) later.signal(`event:${eventId}`, 'event:places', { eventId, capacityLeft: placesLeft(event) });
  });
}

/** Counts places taken or given back. The caller holds the event's lock and has checked its capacity. */
export async function countPlaces(context: Context, eventId: string, change: number): Promise<void> {
  await context.db
    .update(events)
    .set({ placesTaken: sql`${events.placesTaken} + ${change}` })
    .where(eq(events.id, eventId));
  announcePlaces(context, eventId);
}

/** The caller holds the event's lock. */
export async function setHasPlacements(context: Context, eventId: string, hasPlacements: boolean): Promise<void> {
  await context.db.update(events).set({ hasPlacements }).where(eq(events.id, eventId));
  context.markStale(`event:${eventId}`, `/events/${eventId}`);
}
