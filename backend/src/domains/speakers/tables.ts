import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../../core/columns';
import { users } from '../accounts/tables';
import { events } from '../events/tables';

export const speakers = pgTable(
  'speakers',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    bio: text().notNull().default(''),
    photoUrl: text(),
    socials: jsonb().$type<{ network: string; url: string }[]>().notNull().default([]),
  },
  (table) => [index().on(table.eventId), index().on(table.userId)],
);
export type SpeakerRow = typeof speakers.$inferSelect;
