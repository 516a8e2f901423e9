import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { time } from '../../core/columns';
import { users } from '../accounts/tables';

export const media = pgTable(
  'media',
  {
    /** The file's name in the store and in its address: a random id and an extension. */
    name: text().primaryKey(),
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    type: text().notNull(),
    /** What a document was called when it was uploaded. Null for pictures. */
    downloadName: text(),
    sizeBytes: integer().notNull(),
    width: integer(),
    height: integer(),
    createdAt: time().notNull(),
  },
  (table) => [index().on(table.uploaderId)],
);
export type MediaRow = typeof media.$inferSelect;
