import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../../core/columns';
import { users } from '../accounts/tables';
import { events } from '../events/tables';

export const sponsors = pgTable(
  'sponsors',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    tier: text({ enum: ['platinum', 'gold', 'silver', 'partner'] }).notNull(),
    logoUrl: text(),
    description: text().notNull().default(''),
    links: jsonb().$type<string[]>().notNull().default([]),
  },
  (table) => [index().on(table.eventId)],
);
export type SponsorRow = typeof sponsors.$inferSelect;

export const sponsorReps = pgTable(
  'sponsor_reps',
  {
    sponsorId: uuid()
      .notNull()
      .references(() => sponsors.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.sponsorId, table.userId] }), index().on(table.userId)],
);
