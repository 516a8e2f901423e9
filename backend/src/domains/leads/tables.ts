import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time } from '../../core/columns';
import { users } from '../accounts/tables';
import { sponsors } from '../sponsors/tables';

export const leads = pgTable(
  'leads',
  {
    id: primaryId(),
    sponsorId: uuid()
      .notNull()
      .references(() => sponsors.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    // Copies of what the person saw and agreed to. A phone number added to the profile later was never offered.
    name: text().notNull(),
    company: text(),
    email: text().notNull(),
    phone: text(),
    source: text({ enum: ['page', 'booth', 'scan'] }).notNull(),
    rating: text({ enum: ['hot', 'warm', 'cold'] }),
    note: text().notNull().default(''),
    /** The four fields and the note, folded. */
    search: text().notNull(),
    createdAt: time().notNull(),
  },
  (table) => [
    uniqueIndex('one_lead_per_person').on(table.userId, table.sponsorId),
    index().on(table.sponsorId, table.createdAt, table.id),
  ],
);
export type LeadRow = typeof leads.$inferSelect;

/** A sponsor's one chance to ask a person. The row outlives the answer, which is what stops a second asking. */
export const leadRequests = pgTable(
  'lead_requests',
  {
    id: primaryId(),
    sponsorId: uuid()
      .notNull()
      .references(() => sponsors.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: time().notNull(),
    answeredAt: time(),
  },
  (table) => [uniqueIndex('one_request_per_person').on(table.userId, table.sponsorId), index().on(table.sponsorId)],
);
