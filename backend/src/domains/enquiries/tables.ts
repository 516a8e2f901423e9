import { TIERS } from '@event-companion/contract/shared/sponsorship';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time } from '../../core/columns';
import { users } from '../accounts/tables';
import { events } from '../events/tables';
import { sponsors } from '../sponsors/tables';

export const enquiries = pgTable(
  'enquiries',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    /** The sender, who need not be the contact. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    company: text().notNull(),
    contactName: text().notNull(),
    email: text().notNull(),
    phone: text(),
    message: text().notNull(),
    tier: text({ enum: TIERS }),
    status: text({ enum: ['new', 'contacted', 'closed'] })
      .notNull()
      .default('new'),
    notes: text().notNull().default(''),
    sponsorId: uuid().references(() => sponsors.id, { onDelete: 'set null' }),
    /** A digest of what was sent, so that sending it again after a time-out makes no second enquiry. */
    fingerprint: text(),
    createdAt: time().notNull(),
  },
  (table) => [
    index().on(table.eventId, table.createdAt),
    uniqueIndex('one_enquiry_per_sending').on(table.userId, table.fingerprint),
  ],
);
export type EnquiryRow = typeof enquiries.$inferSelect;
