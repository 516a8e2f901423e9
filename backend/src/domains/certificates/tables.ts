import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time } from '../../core/columns';
import { users } from '../accounts/tables';
import { events } from '../events/tables';

export const certificates = pgTable(
  'certificates',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    serial: text().notNull().unique(),
    /** As it was on the day of issue, so that renaming a profile cannot make a certificate for someone else. */
    name: text().notNull(),
    sessionsAttended: integer().notNull(),
    issuedAt: time().notNull(),
  },
  (table) => [uniqueIndex('one_certificate_per_event').on(table.eventId, table.userId), index().on(table.userId)],
);
export type CertificateRow = typeof certificates.$inferSelect;

/** One row: the chapter's last serial number. Its lock makes runs take turns, and holds up nothing else. */
export const certificateCounter = pgTable('certificate_counter', {
  single: boolean().primaryKey().default(true),
  last: integer().notNull().default(0),
});
