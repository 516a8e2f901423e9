import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId, uploadIndex } from '../../core/columns';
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
    /** The id that the file gave them, if they came from an import that had one. */
    sourceId: text(),
    /** The name in the last import, by which the next finds them after a correction here. */
    importedName: text(),
    /** Set once someone changes the bio in the app. Imports leave it alone from then on. */
    bioEdited: boolean().notNull().default(false),
  },
  (table) => [index().on(table.eventId), index().on(table.userId), uploadIndex(table.photoUrl)],
);
export type SpeakerRow = typeof speakers.$inferSelect;
