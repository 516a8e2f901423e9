import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time } from '../../core/columns';
import { waitingColumns, waitingIndexes } from '../../core/waiting-list';
import { users } from '../accounts/tables';
import { events } from '../events/tables';
import { sessions } from '../sessions/tables';

export const bookings = pgTable(
  'bookings',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** Null once the account is deleted: past attendance stays in the totals, anonymous. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: text({ enum: ['reserved', 'attended', 'cancelled'] })
      .notNull()
      .default('reserved'),
    createdAt: time().notNull(),
  },
  (table) => [
    uniqueIndex('one_active_booking')
      .on(table.sessionId, table.userId)
      .where(sql`status <> 'cancelled'`),
    index().on(table.userId, table.eventId),
    index('attended_bookings')
      .on(table.eventId, table.userId)
      .where(sql`status = 'attended'`),
  ],
);
export type BookingRow = typeof bookings.$inferSelect;

export const sessionWaitlist = pgTable(
  'session_waitlist',
  waitingColumns(() => sessions.id),
  waitingIndexes,
);

/** The secret in the address of a person's calendar feed. Replacing or deleting it revokes the address. */
export const calendarFeeds = pgTable('calendar_feeds', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  secret: text().notNull().unique('calendar_feeds_secret'),
});
