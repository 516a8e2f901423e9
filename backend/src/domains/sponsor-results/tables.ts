import { date, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { sponsors } from '../sponsors/tables';

/** One row for each person, sponsor, measure and day. It holds no person and no time of day. */
export const sponsorTouches = pgTable(
  'sponsor_touches',
  {
    sponsorId: uuid()
      .notNull()
      .references(() => sponsors.id, { onDelete: 'cascade' }),
    /** In the event's zone. */
    day: date({ mode: 'string' }).notNull(),
    measure: text({ enum: ['seen', 'visits', 'linkTaps', 'offerTaps'] }).notNull(),
    /** A keyed digest of the person with the three columns above. It spots a repeat, and links no row to another. */
    token: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sponsorId, table.day, table.measure, table.token] })],
);
