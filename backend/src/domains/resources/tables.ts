import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time, uploadIndex } from '../../core/columns';
import { events } from '../events/tables';

export const resources = pgTable(
  'resources',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    kind: text({ enum: ['file', 'link'] }).notNull(),
    url: text().notNull(),
    sizeBytes: integer(),
    fileName: text(),
    createdAt: time().notNull(),
  },
  (table) => [index().on(table.eventId, table.createdAt), uploadIndex(table.url)],
);
export type ResourceRow = typeof resources.$inferSelect;
