import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { primaryId, time, uploadIndex } from '../../core/columns';

export const events = pgTable(
  'events',
  {
    id: primaryId(),
    title: text().notNull(),
    description: text().notNull().default(''),
    venue: text().notNull(),
    startsAt: time().notNull(),
    endsAt: time().notNull(),
    timezone: text().notNull(),
    capacity: integer(),
    /** Registrations that are not cancelled. Changing it is what locks the event. */
    placesTaken: integer().notNull().default(0),
    /** Live and ended are not stored: they follow the clock. */
    status: text({ enum: ['draft', 'published', 'cancelled'] })
      .notNull()
      .default('draft'),
    coverUrl: text(),
    certificateMinSessions: integer().notNull().default(0),
    /** It has sponsors, and their placements are not turned off. */
    hasPlacements: boolean().notNull().default(false),
    /** Rises with each change of time, venue or status: a calendar entry's SEQUENCE. */
    revision: integer().notNull().default(0),
    createdAt: time().notNull(),
  },
  (table) => [uploadIndex(table.coverUrl)],
);
export type EventRow = typeof events.$inferSelect;
