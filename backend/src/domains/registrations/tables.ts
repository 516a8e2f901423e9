import type { RegistrationType } from '@event-companion/contract';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time } from '../../core/columns';
import { waitingColumns, waitingIndexes } from '../../core/waiting-list';
import { users } from '../accounts/tables';
import { events } from '../events/tables';

export const registrations = pgTable(
  'registrations',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    /** Null once the account is deleted: past attendance stays in the totals, anonymous. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** A type that an organizer chose. Without one, the type follows the person's links to the event. */
    chosenType: text().$type<RegistrationType>(),
    status: text({ enum: ['registered', 'checked_in', 'cancelled'] })
      .notNull()
      .default('registered'),
    /** Signed into the QR code. Raising it voids the codes issued before. */
    codeVersion: integer().notNull().default(0),
    shortCode: text().notNull(),
    /** Null for someone whom staff registered, until they agree themselves. */
    consentText: text(),
    consentAt: time(),
    createdAt: time().notNull(),
    checkedInAt: time(),
  },
  (table) => [
    uniqueIndex('one_active_registration')
      .on(table.eventId, table.userId)
      .where(sql`status <> 'cancelled'`),
    uniqueIndex('registrations_short_code').on(table.eventId, table.shortCode),
    index().on(table.userId),
  ],
);
export type RegistrationRow = typeof registrations.$inferSelect;

/** People who wait for a place. They consent on joining, since they are registered without being asked again. */
export const eventWaitlist = pgTable(
  'event_waitlist',
  { ...waitingColumns(() => events.id), consentText: text().notNull() },
  waitingIndexes,
);
