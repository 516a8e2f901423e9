import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time } from '../../core/columns';
import { events } from '../events/tables';
import { speakers } from '../speakers/tables';
import { sponsors } from '../sponsors/tables';

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    description: text().notNull().default(''),
    room: text().notNull(),
    track: text(),
    startsAt: time().notNull(),
    endsAt: time().notNull(),
    seats: integer(),
    /** Bookings that are reserved or attended. Changing it is what locks the session. */
    seatsTaken: integer().notNull().default(0),
    /** A break cannot be reserved and clashes with nothing. */
    isBreak: boolean().notNull().default(false),
    cancelled: boolean().notNull().default(false),
    sponsorId: uuid().references(() => sponsors.id, { onDelete: 'set null' }),
    /** Rises with each change of time or room and on cancellation: a calendar entry's SEQUENCE. */
    revision: integer().notNull().default(0),
    /** When the time or room last changed. */
    movedAt: time(),
    /** The id that the file gave it, if it came from an import that had one. */
    sourceId: text(),
    /** Digests of what the last import said, by field. Null for a session made by hand. */
    imported: jsonb().$type<Record<string, string>>(),
  },
  (table) => [
    index().on(table.eventId, table.startsAt),
    index('limited_sessions')
      .on(table.eventId)
      .where(sql`seats is not null`),
    index('sponsored_sessions')
      .on(table.eventId)
      .where(sql`sponsor_id is not null`),
    uniqueIndex('sessions_source').on(table.eventId, table.sourceId),
  ],
);
export type SessionRow = typeof sessions.$inferSelect;

export const sessionSpeakers = pgTable(
  'session_speakers',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    speakerId: uuid()
      .notNull()
      .references(() => speakers.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.speakerId] }), index().on(table.speakerId)],
);

/** Rises with each change to an event's sessions or speakers. Raising it is the lock that makes such changes take turns. */
export const programmeVersions = pgTable('programme_versions', {
  eventId: uuid()
    .primaryKey()
    .references(() => events.id, { onDelete: 'cascade' }),
  version: integer().notNull(),
});
